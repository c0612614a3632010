import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/artwork/Icon';
import { HorizontalList } from '../../../components/layout/HorizontalList';
import { Text } from '../../../components/text/Text';
import { createImageSource } from '../../../services/imageSources';
import type { MarkdownImage } from '../../../services/markdown/markdownTypes';
import { FADE_DURATION_MS } from '../../../theme/motion';
import { useTheme } from '../../../theme/ThemeProvider';
import { AnswerSourcesContext } from './answerSourcesContext';
import { SourceLink } from './SourceLink';

/** Pictures from the source pages, loaded through the backend. Each one opens its page. */
export function SourceImageList({ images }: { images: MarkdownImage[] }): ReactNode {
  const { tw } = useTheme();
  const { images: retrievedImages, sources } = useContext(AnswerSourcesContext);

  return (
    <HorizontalList>
      {images.map(({ reference, caption }, index) => {
        const image = retrievedImages.find((retrievedImage) => retrievedImage.reference === reference);
        const source = sources.find((candidate) => candidate.index === image?.sourceIndex);
        if (!image || !source) return null;
        const label = caption || image.caption || source.title;

        return (
          <SourceLink key={index} source={source} aria-label={label} style={tw`w-32 gap-1`}>
            <View style={tw`h-22 items-center justify-center overflow-hidden rounded-tile bg-surfaceMuted`}>
              <Icon icon={ImageIcon} color="textSecondary" />
              <Image
                source={createImageSource(image.url)}
                transition={FADE_DURATION_MS}
                style={tw`absolute inset-0`}
              />
            </View>
            <Text variant="caption" color="textSecondary" numberOfLines={2} maxScale={1.4}>
              {label}
            </Text>
          </SourceLink>
        );
      })}
    </HorizontalList>
  );
}
