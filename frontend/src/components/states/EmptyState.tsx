import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { BackgroundPattern } from '../artwork/BackgroundPattern';
import { Icon } from '../artwork/Icon';
import { Landscape } from '../artwork/Landscape';
import { Button, type ButtonProps } from '../controls/Button';
import { CenteredMessage } from './CenteredMessage';

interface EmptyStateProps {
  /** Names the subject, on a badge over the illustration. */
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const { tw } = useTheme();
  const illustration = (
    <View style={tw`h-48 w-48 items-center justify-center`}>
      <View style={tw`absolute inset-0 overflow-hidden rounded-full bg-primarySubtle`}>
        <BackgroundPattern opacity={0.16} />
      </View>
      <View style={tw`h-34 w-30 overflow-hidden rounded-b-tile rounded-t-[60px]`}>
        <Landscape />
      </View>
      <View
        style={tw`outlined absolute bottom-1.5 h-11 w-11 items-center justify-center rounded-pill bg-surface`}
      >
        <Icon icon={icon} color="primary" />
      </View>
    </View>
  );
  return (
    <View style={tw`grow items-center justify-center gap-4 px-4 py-8`}>
      <CenteredMessage artwork={illustration} title={title} message={message} />
      {action && <Button {...action} />}
    </View>
  );
}
