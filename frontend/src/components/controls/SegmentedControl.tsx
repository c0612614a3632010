import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../text/Text';
import type { ChoiceProps } from './ChoiceChips';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  style,
}: ChoiceProps<Value> & { style?: StyleProp<ViewStyle> }): ReactNode {
  const { tw, radii, mode } = useTheme();
  // In a dark theme `surface` is darker than the track, so the selected segment would look recessed.
  const selectedClassName = mode === 'dark' ? 'bg-border' : 'bg-surface';
  return (
    <View role="tablist" style={[tw`flex-row rounded-control bg-surfaceMuted px-1`, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={tw`min-h-11 shrink grow py-1`}
          >
            <View
              style={[
                tw.style(
                  'outlined grow justify-center px-2.5 py-0.5',
                  isSelected ? selectedClassName : 'border-transparent',
                ),
                { borderRadius: radii.control - 3 },
              ]}
            >
              <Text
                weight="semibold"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxScale={1.2}
                variant={options.length > 2 ? 'secondary' : 'body'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
