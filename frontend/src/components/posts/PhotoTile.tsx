import type { Post } from '@saanjh/contracts/posts/posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { openPhotoViewer } from '../../store/photoViewer';
import { useTheme } from '../../theme/ThemeProvider';
import { Touchable } from '../controls/Touchable';
import { Photo } from '../media/Photo';

interface PhotoTileProps {
  photos: Post['photos'];
  index: number;
  size?: 'thumbnail' | 'full';
  style?: StyleProp<ViewStyle>;
}

/** The photo at `index`, which opens the viewer on all of `photos`. */
export function PhotoTile({ photos, index, size = 'thumbnail', style }: PhotoTileProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const photo = photos[index];
  if (!photo) return null;
  return (
    <Touchable
      aria-label={photo.altText || t('media.photo')}
      onPress={() => openPhotoViewer(photos, index)}
      style={[tw`flex-1`, style]}
    >
      <Photo photo={photo} size={size} style={tw`h-full w-full`} />
    </Touchable>
  );
}
