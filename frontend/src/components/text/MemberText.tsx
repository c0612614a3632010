import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { splitByDirection } from '../../i18n/scripts';
import { Paragraph } from './Paragraph';
import type { TextProps } from './Text';

interface MemberTextProps extends Omit<TextProps, 'children' | 'style'> {
  text: string;
  /** Decorates a run of paragraphs, for example with tappable hashtags. */
  renderRun?(run: string): ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Text that a member or the AI wrote. Each paragraph is aligned by its own direction, not by the interface's. */
export function MemberText({ text, renderRun, style, ...textProps }: MemberTextProps): ReactNode {
  return (
    <View style={style}>
      {splitByDirection(text).map((run, index) => (
        <Paragraph key={index} text={run} {...textProps}>
          {renderRun ? renderRun(run) : run}
        </Paragraph>
      ))}
    </View>
  );
}
