import type { Photo as PhotoRecord } from '@saanjh/contracts/media/media';
import { Image } from 'expo-image';
import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { LocalPhoto } from '../../platform/files';
import { getPlatform } from '../../platform/platformServices';
import { useTheme } from '../../theme/ThemeProvider';
import { IconButton } from '../controls/IconButton';
import { Photo } from '../media/Photo';

const SHEET_MARGINS_WIDTH = 40;
const MAX_WINDOW_HEIGHT_FRACTION = 0.42;
const MAX_ASPECT_RATIO = 2;

interface PreviewFrameProps {
  /** The frame follows its proportions, and is square without one. */
  photo: { width: number; height: number } | null;
  children: ReactNode;
}

export function PreviewFrame({ photo, children }: PreviewFrameProps): ReactNode {
  const { tw } = useTheme();
  const { width, height } = useWindowDimensions();
  const aspectRatio = photo ? Math.min(photo.width / photo.height, MAX_ASPECT_RATIO) : 1;
  const minHeight = Math.min(
    (width - SHEET_MARGINS_WIDTH) / aspectRatio,
    height * MAX_WINDOW_HEIGHT_FRACTION,
  );
  return <View style={[tw`overflow-hidden rounded-card bg-surfaceMuted`, { minHeight }]}>{children}</View>;
}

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
