import type { Post } from '@saanjh/contracts/posts/posts';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { PhotoCarousel } from './PhotoCarousel';
import { PhotoGrid } from './PhotoGrid';
import { getCroppedAspectRatio } from './photoShape';
import { PhotoTile } from './PhotoTile';

const MAX_GRID_PHOTO_COUNT = 4;

export const PostPhotos = memo(function PostPhotos({ photos }: Pick<Post, 'photos'>): ReactNode {
  const { tw } = useTheme();
  const [firstPhoto] = photos;
  if (!firstPhoto) return null;
  const isGrid = photos.length > 1 && photos.length <= MAX_GRID_PHOTO_COUNT;
  return (
    <View
      style={[
        tw`overflow-hidden rounded-tile`,
        !isGrid && { aspectRatio: getCroppedAspectRatio(firstPhoto) },
      ]}
    >
      {photos.length === 1 && <PhotoTile photos={photos} index={0} size="full" />}
      {isGrid && <PhotoGrid photos={photos} />}
      {/* The key returns the carousel to its first photo when the list recycles this row. */}
      {photos.length > MAX_GRID_PHOTO_COUNT && <PhotoCarousel key={firstPhoto.key} photos={photos} />}
    </View>
  );
});
