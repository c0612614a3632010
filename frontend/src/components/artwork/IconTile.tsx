import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  size?: number;
  tone?: 'primary' | 'danger' | 'success' | 'warning';
}

export function IconTile({ icon, size = 36, tone = 'primary' }: IconTileProps): ReactNode {
  const { tw, radii } = useTheme();
  return (
    <View
      style={[
        tw`items-center justify-center bg-${tone}Subtle`,
        { width: size, height: size, borderRadius: Math.min(radii.card, size / 3) },
      ]}
    >
      <Icon icon={icon} size={size / 2} color={tone} />
    </View>
  );
}
