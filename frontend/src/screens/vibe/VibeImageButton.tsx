import { useNavigation } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { ImageSheet } from '../../components/images/ImageSheet';

/** Opens the image sheet. Use starts a post with the result. */
export const VibeImageButton = memo(function VibeImageButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        icon={ImagePlus}
        variant="plain"
        size={46}
        label={t('studio.image.title')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ImageSheet
        draftName="vibeImage"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onUse={(photo) => navigation.navigate('Composer', { initialPhotos: [photo] })}
      />
    </>
  );
});
