import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Text } from '../text/Text';

const DIGIT_ROWS = ['123', '456', '789'];
export const KEYPAD_BUTTON_SIZE = 48;

interface PinKeypadProps {
  isCompact: boolean;
  isDisabled: boolean;
  /** Fills the empty position beside 0. */
  extraKey?: ReactNode;
  onDigit(digit: string): void;
  onDelete(): void;
}

export function PinKeypad({ isCompact, isDisabled, extraKey, onDigit, onDelete }: PinKeypadProps): ReactNode {
  const { tw, isRightToLeft } = useTheme();
  const { t } = useTranslation();
  // A keypad runs from left to right in every language.
  const rowStyle = tw.style('items-center gap-2.5', isRightToLeft ? 'flex-row-reverse' : 'flex-row');

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable key={digit} disabled={isDisabled} onPress={() => onDigit(digit)} style={tw`flex-1`}>
        <View
          style={tw.style(
            'outlined justify-center rounded-control bg-surface',
            isCompact ? 'min-h-12' : 'min-h-15',
            isDisabled && 'opacity-45',
          )}
        >
          <Text variant="headline" align="center" maxScale={1.3}>
            {digit}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={tw`w-full max-w-80 gap-2.5 self-center`}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={rowStyle}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={rowStyle}>
        <View style={tw`flex-1`}>{extraKey}</View>
        {renderDigitKey('0')}
        {/* Yoga would add the button's minimum width to its share of the row, and move 0 off centre. */}
        <View style={tw`flex-1`}>
          <IconButton
            icon={Delete}
            variant="plain"
            size={KEYPAD_BUTTON_SIZE}
            label={t('common.delete')}
            isDisabled={isDisabled}
            onPress={onDelete}
          />
        </View>
      </View>
    </View>
  );
}
