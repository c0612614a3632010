import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { isRightToLeftText, splitByDirection } from '../../i18n/scripts';
import { useTheme } from '../../theme/ThemeProvider';
import { Text, type TextProps } from './Text';

interface MemberTextProps extends Omit<TextProps, 'children' | 'style'> {
  text: string;
  /** Decorates a run of paragraphs, for example with tappable hashtags. */
  renderRun?(run: string): ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Text that a member or the AI wrote. Each paragraph is aligned by its own direction, not by the interface's. */
export function MemberText({ text, renderRun, style, ...textProps }: MemberTextProps): ReactNode {
  const theme = useTheme();
  return (
    <View style={style}>
      {splitByDirection(text).map((run, index) => {
        const isRightToLeft = isRightToLeftText(run) ?? theme.isRightToLeft;
        return (
          <Text
            key={index}
            align={isRightToLeft === theme.isRightToLeft ? 'start' : 'end'}
            style={{ writingDirection: isRightToLeft ? 'rtl' : 'ltr' }}
            {...textProps}
          >
            {renderRun ? renderRun(run) : run}
          </Text>
        );
      })}
    </View>
  );
}
