import type { UserSummary } from '@saanjh/contracts/account/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatElapsedTime } from '../../i18n/dates';
import { formatHandle } from '../../i18n/scripts';
import { pushScreen } from '../../navigation/pushScreen';
import { useTimeValue } from '../../store/currentTime';
import { useTheme } from '../../theme/ThemeProvider';
import { Avatar } from '../artwork/Avatar';
import { Touchable } from '../controls/Touchable';
import { Text } from '../text/Text';

// Above this scale, a long name or handle breaks mid-word on a 320-wide phone.
const MAX_TEXT_SCALE = 1.5;

interface AuthorHeaderProps {
  author: UserSummary;
  createdAt: string;
  /** Shown at the end of the row, such as the menu button. */
  children?: ReactNode;
}

function ElapsedTime({ createdAt }: { createdAt: string }): ReactNode {
  const elapsedTime = useTimeValue(() => formatElapsedTime(createdAt));
  return (
    <Text variant="secondary" color="textSecondary" maxScale={MAX_TEXT_SCALE}>
      {elapsedTime}
    </Text>
  );
}

export function AuthorHeader({ author, createdAt, children }: AuthorHeaderProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  return (
    <View style={tw`flex-row items-start justify-between gap-1`}>
      <Touchable
        onPress={() => pushScreen('Profile', { userId: author.id })}
        style={tw`min-h-11 shrink flex-row gap-2.5`}
      >
        {/* At a large text size, a long name needs the avatar's width to wrap between words. */}
        {!isLargeText && <Avatar name={author.displayName} imageUrl={author.avatarUrl} />}
        <View style={tw`shrink`}>
          <Text weight="semibold" maxScale={MAX_TEXT_SCALE}>
            {author.displayName}
          </Text>
          <View style={tw.style('flex-row flex-wrap', isLargeText ? 'gap-x-4' : 'gap-x-1')}>
            <Text variant="secondary" color="textSecondary" maxScale={MAX_TEXT_SCALE} style={tw`max-w-full`}>
              {formatHandle(author.handle)}
            </Text>
            {!isLargeText && (
              <Text aria-hidden variant="secondary" color="textSecondary">
                ·
              </Text>
            )}
            <ElapsedTime createdAt={createdAt} />
          </View>
        </View>
      </Touchable>
      {children}
    </View>
  );
}
