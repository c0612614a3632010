import type { UserSummary } from '@saanjh/contracts/account/users';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../artwork/Avatar';
import { IconTile } from '../artwork/IconTile';
import { Text } from '../text/Text';
import { useAccount } from '../../hooks/useAccount';
import { isolateText } from '../../i18n/scripts';
import { useTheme } from '../../theme/ThemeProvider';

/** Whom a letter is for. `children` go under the name. */
export function LetterAddress({
  recipient,
  children,
}: {
  recipient: UserSummary | null;
  children?: ReactNode;
}): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  const account = useAccount();

  function getLabel(): string {
    if (!recipient) return t('chat.letters.chooseRecipient');
    return recipient.id === account.id
      ? t('chat.letters.toSelf')
      : t('chat.letters.to', { name: isolateText(recipient.displayName) });
  }

  return (
    <View style={tw`flex-1 flex-row items-center gap-3`}>
      {!isLargeText && recipient && <Avatar name={recipient.displayName} imageUrl={recipient.avatarUrl} />}
      {!isLargeText && !recipient && <IconTile icon={UserPlus} size={40} />}
      <View style={tw`flex-1`}>
        <Text variant="subheadline" maxScale={1.3}>
          {getLabel()}
        </Text>
        {children}
      </View>
    </View>
  );
}
