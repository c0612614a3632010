import type { Post } from '@saanjh/contracts/posts/posts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { PhotoTile } from './PhotoTile';

/** Two photos side by side, three as one large and two small, or four in two rows. */
export function PhotoGrid({ photos }: Pick<Post, 'photos'>): ReactNode {
  const { tw } = useTheme();
  const hasLargePhoto = photos.length === 3;
  const [startIndexes, endIndexes] = hasLargePhoto
    ? [[0], [1, 2]]
    : [
        [0, 2],
        [1, 3],
      ];
  return (
    <View
      testID="photo-grid"
      style={[tw`flex-row gap-0.5`, { aspectRatio: photos.length === 4 ? 4 / 3 : 5 / 3 }]}
    >
      <View style={tw.style('gap-0.5', hasLargePhoto ? 'flex-2' : 'flex-1')}>
        {startIndexes.map((index) => (
          <PhotoTile key={index} photos={photos} index={index} />
        ))}
      </View>
      <View style={tw`flex-1 gap-0.5`}>
        {endIndexes.map((index) => (
          <PhotoTile key={index} photos={photos} index={index} />
        ))}
      </View>
    </View>
  );
}
