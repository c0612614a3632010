import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../artwork/Icon';
import { Text } from '../text/Text';

interface InlineNoticeProps {
  message: string;
  icon?: LucideIcon;
  tone?: 'danger' | 'warning' | 'primary' | 'success';
  /** Compact buttons, such as Retry and Discard. */
  children?: ReactNode;
}

/** An error or a remark inside a form, a conversation or a card. A screen reader announces it. */
export function InlineNotice({
  message,
  icon = CircleAlert,
  tone = 'danger',
  children,
}: InlineNoticeProps): ReactNode {
  const { tw } = useTheme();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View
      style={tw`flex-row flex-wrap items-center justify-end gap-x-2 rounded-tile bg-${tone}Subtle px-3 py-1`}
    >
      <View style={tw`shrink grow flex-row items-center gap-2.5 py-2`}>
        <Icon icon={icon} size={18} color={tone} />
        <Text variant="secondary" style={tw`shrink`}>
          {message}
        </Text>
      </View>
      {children && <View style={tw`shrink flex-row flex-wrap justify-end gap-x-2`}>{children}</View>}
    </View>
  );
}
