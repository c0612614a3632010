import { isWithinLength } from '@saanjh/contracts/text';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { LengthCounter } from '../text/LengthCounter';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

export const COMPOSER_BUTTON_SIZE = 48;
const COUNTER_THRESHOLD = 0.9;
// Keeps an empty field on one line. Typed text has the phone's full text size.
const MAX_PLACEHOLDER_SCALE = 1.2;

interface ComposerBarProps extends Omit<TextInputProps, 'style'> {
  placeholder: string;
  maxGraphemeCount: number;
  /** Receives the trimmed text. */
  onSend(text: string): unknown;
  isSendDisabled?: boolean;
  /** A button inside the field, before the text. */
  leadingButton?: ReactNode;
  /** Shown in place of Send, such as a microphone while the field is empty. */
  actionButton?: ReactNode;
  /** Drawn over the field, which keeps its focus. */
  fieldOverlay?: ReactNode;
}

/** The input at the bottom of a conversation. It grows to about five lines, and then scrolls. */
export function ComposerBar({
  maxGraphemeCount,
  onSend,
  isSendDisabled,
  leadingButton,
  actionButton,
  fieldOverlay,
  ...inputProps
}: ComposerBarProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const text = inputProps.value.trim();
  const canSend = text !== '' && isWithinLength(text, maxGraphemeCount) && !isSendDisabled;
  return (
    <View style={tw`gap-1 px-4 py-2`}>
      {!isWithinLength(text, maxGraphemeCount * COUNTER_THRESHOLD) && (
        <LengthCounter text={text} maxGraphemeCount={maxGraphemeCount} />
      )}
      <View style={tw`flex-row items-end gap-2`}>
        <View
          style={tw.style(
            'outlined min-h-12 flex-1 flex-row items-end rounded-field bg-surface pe-4',
            leadingButton ? 'ps-1' : 'ps-4',
          )}
        >
          {leadingButton}
          <TextInput
            multiline
            maxScale={inputProps.value === '' ? MAX_PLACEHOLDER_SCALE : undefined}
            style={tw`max-h-34 flex-1 self-center py-3`}
            {...inputProps}
          />
          {fieldOverlay}
        </View>
        {actionButton || (
          <IconButton
            icon={ArrowUp}
            variant="primary"
            size={COMPOSER_BUTTON_SIZE}
            label={t('common.send')}
            isDisabled={!canSend}
            onPress={() => onSend(text)}
          />
        )}
      </View>
    </View>
  );
}
