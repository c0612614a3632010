import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { BackgroundPattern } from './BackgroundPattern';
import { Icon } from './Icon';
import { Landscape } from './Landscape';

/** The theme's landscape in an arch over its motif, with `icon` on a badge. */
export function Illustration({ icon, isCompact }: { icon: LucideIcon; isCompact: boolean }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw.style('items-center justify-center', isCompact ? 'h-32 w-32' : 'h-48 w-48')}>
      <View style={tw`absolute inset-0 overflow-hidden rounded-full bg-primarySubtle`}>
        <BackgroundPattern opacity={0.16} />
      </View>
      <View
        style={tw.style(
          'overflow-hidden rounded-b-tile',
          isCompact ? 'h-23 w-20 rounded-t-[40px]' : 'h-34 w-30 rounded-t-[60px]',
        )}
      >
        <Landscape />
      </View>
      <View
        style={tw.style(
          'outlined absolute items-center justify-center rounded-pill bg-surface',
          isCompact ? 'bottom-0 h-9 w-9' : 'bottom-1.5 h-11 w-11',
        )}
      >
        <Icon icon={icon} size={isCompact ? 17 : 20} color="primary" />
      </View>
    </View>
  );
}
