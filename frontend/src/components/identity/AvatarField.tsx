import { useFormikContext } from 'formik';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalPhoto } from '../../platform/files';
import { getPlatform } from '../../platform/platformServices';
import { discardLocalFile } from '../../services/media/localFiles';
import { pickPhotos, takePhoto } from '../../services/media/photoPicking';
import { showMenu } from '../../store/dialogs';
import { useTheme } from '../../theme/ThemeProvider';
import { Avatar } from '../artwork/Avatar';
import { Icon } from '../artwork/Icon';
import { Touchable } from '../controls/Touchable';
import { Text } from '../text/Text';
import type { IdentityValues } from './identityValidation';

/** Sets `avatar` in a Formik form of `IdentityValues`. Nothing is uploaded until the form is saved. */
export function AvatarField({ savedUrl }: { savedUrl?: string | null }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<IdentityValues>();
  const { avatar, displayName } = values;
  const imageUrl = avatar === undefined ? savedUrl : avatar && getPlatform().files.getUri(avatar);

  useEffect(() => () => discardLocalFile(avatar), [avatar]);

  async function setPhoto([photo]: LocalPhoto[]): Promise<void> {
    if (photo) await setFieldValue('avatar', photo);
  }

  const items = [
    { icon: Images, label: t('media.choosePhoto'), onSelect: () => pickPhotos(1).then(setPhoto) },
    { icon: Camera, label: t('media.takePhoto'), onSelect: () => takePhoto().then(setPhoto) },
    Boolean(imageUrl) && {
      icon: Trash,
      label: t('media.removePhoto'),
      isDestructive: true,
      onSelect: () => setFieldValue('avatar', null),
    },
  ];
  return (
    <Touchable onPress={() => showMenu({ items })} style={tw`items-center gap-2 self-center`}>
      <View>
        <Avatar name={displayName} imageUrl={imageUrl} size={104} />
        <View
          style={tw`absolute -bottom-1 -end-1 rounded-full border-[3px] border-background bg-primary p-1.5`}
        >
          <Icon icon={Camera} size={16} color="onPrimary" />
        </View>
      </View>
      <Text variant="secondary" weight="semibold" color="primary">
        {t(imageUrl ? 'media.changePhoto' : 'media.addPhoto')}
      </Text>
    </Touchable>
  );
}
