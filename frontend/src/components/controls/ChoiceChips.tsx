import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from './Button';

export interface ChoiceProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** One choice among several, as pills that wrap. `label` names the group for a screen reader. */
export function ChoiceChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { label: string }): ReactNode {
  const { tw } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={tw`flex-row flex-wrap gap-x-2`}>
      {options.map((option) => (
        <Button
          key={option.value}
          isCompact
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          variant={option.value === value ? 'primary' : 'outlined'}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
