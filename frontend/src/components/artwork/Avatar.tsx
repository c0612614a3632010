import { truncateGraphemes } from '@saanjh/contracts/text';
import { Image } from 'expo-image';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { containsIndianScript } from '../../i18n/scripts';
import { createImageSource } from '../../services/imageSources';
import { getAvatarTint } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import type { TextVariant } from '../../theme/typography';
import { Text } from '../text/Text';

interface AvatarProps {
  name: string;
  imageUrl?: string | null;
  size?: number;
}

/** Two initials, or one syllable in an Indian script, where two would read as a word. */
function getInitials(name: string): string {
  const words = name
    .trim()
    .split(/\s+/)
    .slice(0, containsIndianScript(name) ? 1 : 2);
  return words.map((word) => truncateGraphemes(word, 1).toUpperCase()).join('');
}

function getInitialsVariant(size: number): TextVariant {
  if (size >= 72) return 'title';
  if (size >= 48) return 'section';
  return size >= 36 ? 'body' : 'micro';
}

export const Avatar = memo(function Avatar({ name, imageUrl, size = 40 }: AvatarProps): ReactNode {
  const { tw } = useTheme();
  const tint = getAvatarTint(name);
  const initials = getInitials(name);
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center overflow-hidden rounded-avatar`,
        { width: size, height: size, backgroundColor: tint.background },
      ]}
    >
      {initials === '' ? (
        <UserRound size={size / 2} strokeWidth={1.5} color={tint.text} />
      ) : (
        <Text variant={getInitialsVariant(size)} weight="semibold" maxScale={1} style={{ color: tint.text }}>
          {initials}
        </Text>
      )}
      {imageUrl ? (
        <Image source={createImageSource(imageUrl)} recyclingKey={imageUrl} style={tw`absolute inset-0`} />
      ) : null}
    </View>
  );
});
