import type { Photo as PhotoRecord } from '@saanjh/contracts/media/media';
import { Image } from 'expo-image';
import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalPhoto } from '../../platform/files';
import { getPlatform } from '../../platform/platformServices';
import { useTheme } from '../../theme/ThemeProvider';
import { IconButton } from '../controls/IconButton';
import { Photo } from '../media/Photo';

export function SourcePhotoPreview({ photo, onRemove }: { photo: LocalPhoto; onRemove(): void }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <>
      <Image
        source={{ uri: getPlatform().files.getUri(photo) }}
        contentFit="contain"
        accessibilityLabel={t('media.photo')}
        style={tw`absolute inset-0`}
      />
      <IconButton
        icon={X}
        variant="overMedia"
        size={34}
        label={t('media.removePhoto')}
        onPress={onRemove}
        style={tw`absolute end-1 top-1`}
      />
    </>
  );
}

interface ResultPreviewProps {
  photo: PhotoRecord;
  onReport(): void;
  onDiscard(): void;
}

export function ResultPreview({ photo, onReport, onDiscard }: ResultPreviewProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <>
      <Photo photo={photo} contentFit="contain" style={tw`absolute inset-0`} />
      <View style={tw`absolute end-1 top-1 flex-row`}>
        <IconButton icon={Flag} variant="overMedia" size={34} label={t('common.report')} onPress={onReport} />
        <IconButton icon={X} variant="overMedia" size={34} label={t('common.discard')} onPress={onDiscard} />
      </View>
    </>
  );
}
