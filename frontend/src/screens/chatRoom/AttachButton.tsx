import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@saanjh/contracts/chat/conversations';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import Mail from 'lucide-react-native/icons/mail';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import type { LocalPhoto } from '../../platform/files';
import { pickPhotos, takePhoto } from '../../services/media/photoPicking';
import { showMenu } from '../../store/dialogs';
import { useTheme } from '../../theme/ThemeProvider';
import { SendPhotoSheet } from './SendPhotoSheet';

export const AttachButton = memo(function AttachButton({
  conversation,
}: {
  conversation: Conversation;
}): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [photo, setPhoto] = useState<LocalPhoto>();
  const { peer } = conversation;

  function showAttachmentMenu(): void {
    showMenu({
      items: [
        {
          icon: Images,
          label: t('media.choosePhoto'),
          onSelect: async () => setPhoto((await pickPhotos(1))[0]),
        },
        { icon: Camera, label: t('media.takePhoto'), onSelect: async () => setPhoto((await takePhoto())[0]) },
        peer !== null && {
          icon: Mail,
          label: t('chat.letters.write'),
          onSelect: () => navigation.navigate('LetterEditor', { recipient: peer }),
        },
      ],
    });
  }

  return (
    <>
      <IconButton
        icon={ImageIcon}
        variant="plain"
        label={t('media.addPhoto')}
        onPress={showAttachmentMenu}
        style={tw`mb-px`}
      />
      {photo && (
        <SendPhotoSheet conversation={conversation} photo={photo} onHidden={() => setPhoto(undefined)} />
      )}
    </>
  );
});
