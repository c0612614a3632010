import { MAX_POST_LENGTH, MIN_POLL_DURATION_DAYS, type NewPoll } from '@saanjh/contracts/posts/posts';
import { useFormikContext } from 'formik';
import Camera from 'lucide-react-native/icons/camera';
import ChartBarBig from 'lucide-react-native/icons/chart-bar-big';
import Images from 'lucide-react-native/icons/images';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { ImageSheet } from '../../components/images/ImageSheet';
import { LengthCounter } from '../../components/text/LengthCounter';
import { pickPhotos, takePhoto } from '../../services/media/photoPicking';
import type { PostDraft } from '../../services/posts/postDraft';
import { useTheme } from '../../theme/ThemeProvider';
import { useDraftPhotos } from './useDraftPhotos';

const EMPTY_POLL: NewPoll = { options: ['', ''], durationDays: MIN_POLL_DURATION_DAYS };

export function ComposerToolbar(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<PostDraft>();
  const { photos, remainingPhotoCount, addPhotos } = useDraftPhotos();
  const [isImageSheetVisible, setIsImageSheetVisible] = useState(false);
  return (
    <View
      style={tw`flex-row flex-wrap items-center justify-end gap-x-2 border-t border-border py-1.5 pe-4 ps-3.5`}
    >
      <View style={tw`shrink grow flex-row flex-wrap items-center gap-x-1`}>
        <IconButton
          icon={Images}
          variant="subtle"
          label={t('posts.composer.addPhotos')}
          isDisabled={remainingPhotoCount === 0}
          onPress={() => pickPhotos(remainingPhotoCount).then(addPhotos)}
        />
        <IconButton
          icon={Camera}
          variant="subtle"
          label={t('posts.composer.takePhoto')}
          isDisabled={remainingPhotoCount === 0}
          onPress={() => takePhoto().then(addPhotos)}
        />
        <IconButton
          icon={ChartBarBig}
          variant="subtle"
          label={t('posts.composer.addPoll')}
          isDisabled={values.poll !== null || photos.length > 0}
          onPress={() => setFieldValue('poll', EMPTY_POLL)}
        />
        <Button
          isCompact
          variant="subtle"
          icon={Sparkles}
          label={t('studio.image.title')}
          isDisabled={remainingPhotoCount === 0}
          onPress={() => setIsImageSheetVisible(true)}
        />
        <ImageSheet
          draftName="postImage"
          isVisible={isImageSheetVisible}
          onClose={() => setIsImageSheetVisible(false)}
          onUse={(photo) => addPhotos([photo])}
        />
      </View>
      <LengthCounter text={values.text} maxGraphemeCount={MAX_POST_LENGTH} />
    </View>
  );
}
