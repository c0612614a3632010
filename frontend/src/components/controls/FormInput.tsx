import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { Announcement } from '../text/Announcement';
import { LengthCounter } from '../text/LengthCounter';
import { Text } from '../text/Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface FormInputProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** Shown under the input, in place of `hint`. */
  error?: string;
  hint?: string;
  hintColor?: ColorName;
  /** Precedes a left-to-right value, so it stays on the left in a mirrored layout. */
  prefix?: string;
  /** Shows a counter. Typing past the limit is allowed, so that pasted text is never cut. */
  maxGraphemeCount?: number;
  onBlur?(): unknown;
}

export function FormInput({
  label,
  error,
  hint,
  hintColor = 'textSecondary',
  prefix,
  maxGraphemeCount,
  onBlur,
  style,
  ...inputProps
}: FormInputProps): ReactNode {
  const { tw, isRightToLeft } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const note = error ?? hint;

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={tw`gap-1.5`}>
      <View style={tw`flex-row items-end justify-between gap-3`}>
        <Text weight="semibold" style={tw`shrink`}>
          {label}
        </Text>
        {maxGraphemeCount !== undefined && (
          <LengthCounter text={inputProps.value} maxGraphemeCount={maxGraphemeCount} />
        )}
      </View>
      <View
        style={tw.style(
          'outlined flex-row items-center gap-1 rounded-tile bg-surface px-4',
          prefix !== undefined && isRightToLeft && 'flex-row-reverse',
          isFocused && 'border-accent',
          error !== undefined && 'border-danger',
        )}
      >
        {prefix !== undefined && <Text color="textSecondary">{prefix}</Text>}
        <TextInput
          // A multiline input grows instead, so that iOS scrolls the form to the caret.
          scrollEnabled={!inputProps.multiline}
          {...inputProps}
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[tw.style('flex-1 py-3', inputProps.multiline ? 'min-h-24' : 'min-h-12'), style]}
        />
      </View>
      {error !== undefined && <Announcement message={error} isAnnouncedOnMount />}
      {note !== undefined && (
        <Text variant="secondary" color={error === undefined ? hintColor : 'danger'} aria-live="polite">
          {note}
        </Text>
      )}
    </View>
  );
}
