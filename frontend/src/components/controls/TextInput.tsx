import type { ReactNode, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';
import { containsIndianScript, isRightToLeftText } from '../../i18n/scripts';
import { useTheme } from '../../theme/ThemeProvider';
import { getFontStyle, type TextVariant } from '../../theme/typography';

export interface TextInputProps extends NativeTextInputProps {
  value: string;
  variant?: TextVariant;
  /** Limits growth with the phone's text size. */
  maxScale?: number;
  ref?: Ref<NativeTextInput>;
}

/** An undecorated input in the theme's font, aligned by the direction of what was typed. */
export function TextInput({ variant = 'body', maxScale, style, ...props }: TextInputProps): ReactNode {
  const theme = useTheme();
  const { lineHeight, ...fontStyle } = getFontStyle(theme, {
    variant,
    maxScale,
    isIndianScript: containsIndianScript(props.value || (props.placeholder ?? '')),
  });
  const isRightToLeft = isRightToLeftText(props.value) ?? theme.isRightToLeft;
  return (
    <NativeTextInput
      aria-label={props.placeholder}
      placeholderTextColor={theme.colors.textSecondary}
      cursorColor={theme.colors.primary}
      keyboardAppearance={theme.mode}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...props}
      style={[
        theme.tw`min-w-0 p-0 text-text`,
        fontStyle,
        // Unlike Text, an input does not mirror `left` and `right`.
        { textAlign: isRightToLeft ? 'right' : 'left' },
        // On iOS, a line height moves single-line text off centre.
        props.multiline && { lineHeight },
        style,
      ]}
    />
  );
}
