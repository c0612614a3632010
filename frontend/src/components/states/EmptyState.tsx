import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Illustration } from '../artwork/Illustration';
import { Button, type ButtonProps } from '../controls/Button';
import { CenteredMessage } from './CenteredMessage';

interface EmptyStateProps {
  /** Names the subject, on a badge over the illustration. */
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ButtonProps;
  /** For a screen that has other content above it. */
  isCompact?: boolean;
}

export function EmptyState({ icon, title, message, action, isCompact }: EmptyStateProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  const hasCompactLayout = isCompact || isLargeText;
  return (
    <View style={tw.style('grow items-center justify-center gap-4 px-4', hasCompactLayout ? 'py-1' : 'py-8')}>
      <CenteredMessage
        artwork={<Illustration icon={icon} isCompact={hasCompactLayout} />}
        title={title}
        message={message}
      />
      {action && <Button style={tw`min-w-44`} {...action} />}
    </View>
  );
}
