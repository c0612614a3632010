import type { CommunityRole } from '@saanjh/contracts/chat/communities';
import type { MemberRole } from '@saanjh/contracts/chat/conversations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../text/Text';

/** Renders nothing for an ordinary member. */
export function RolePill({ memberRole }: { memberRole: MemberRole | CommunityRole | null }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  if (memberRole === null || memberRole === 'member') return null;
  return (
    <View style={tw`shrink rounded-pill bg-primarySubtle px-2.5 py-1`}>
      <Text variant="caption" weight="semibold" color="primary" maxScale={1.4} numberOfLines={1}>
        {t(`chat.roles.${memberRole}`)}
      </Text>
    </View>
  );
}
