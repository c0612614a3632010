import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from '../../components/controls/TextInput';
import { STATUS_PLACEHOLDER_COLOR } from '../../theme/statusColors';
import { useTheme } from '../../theme/ThemeProvider';

/** Centred light text, typed directly on a gradient or a photo. */
export function StatusTextInput(props: TextInputProps): ReactNode {
  const { tw, colors } = useTheme();
  return (
    <TextInput
      placeholderTextColor={STATUS_PLACEHOLDER_COLOR}
      cursorColor={colors.onMedia}
      scrollEnabled={false}
      style={tw`relative min-h-11 self-stretch py-2.5 text-center text-onMedia`}
      {...props}
    />
  );
}
