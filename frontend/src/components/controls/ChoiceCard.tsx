import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../artwork/Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChoiceCardProps extends Pick<TouchableProps, 'aria-label' | 'onPress' | 'style'> {
  isSelected: boolean;
  children: ReactNode;
}

/** One option of a radio group, as a card. The selected one has a ring and a check mark. */
export function ChoiceCard({ isSelected, style, children, ...props }: ChoiceCardProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[tw`overflow-hidden rounded-card bg-surface`, style]}
      {...props}
    >
      {children}
      <View
        style={tw.style('absolute inset-0 rounded-card', isSelected ? 'border-2 border-primary' : 'outlined')}
      />
      {isSelected && (
        <View
          style={tw`absolute end-2.5 top-2.5 h-5.5 w-5.5 items-center justify-center rounded-pill bg-primary`}
        >
          <Icon icon={Check} size={14} color="onPrimary" />
        </View>
      )}
    </Touchable>
  );
}
