import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { getPlatform } from '../../platform/platformServices';
import { createImageSource } from '../../services/imageSources';
import type { DraftPhoto } from '../../services/posts/postDraft';
import { useTheme } from '../../theme/ThemeProvider';

export function DraftPhotoImage({
  photo: { source, altText },
  style,
}: {
  photo: DraftPhoto;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const { tw } = useTheme();
  const imageSource =
    'key' in source ? createImageSource(source.thumbnailUrl) : { uri: getPlatform().files.getUri(source) };
  return (
    <View style={[tw`overflow-hidden rounded-tile bg-surfaceMuted`, style]}>
      <Image source={imageSource} alt={altText} style={tw`h-full w-full`} />
    </View>
  );
}
