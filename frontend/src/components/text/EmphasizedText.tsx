import type { ReactNode } from 'react';
import { useTheme } from '../../theme/ThemeProvider';
import { Text, type TextProps } from './Text';

const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_MARK = '\u200F';

interface EmphasizedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** A value that was interpolated into `text`, such as a name or a count. */
  emphasis: string;
}

/** A whole translated sentence, with the first occurrence of `emphasis` in bold wherever the language puts it. */
export function EmphasizedText({ text, emphasis, ...textProps }: EmphasizedTextProps): ReactNode {
  // Without the mark, an Urdu name at the start of an English sentence sets the direction of the whole line.
  const directionMark = useTheme().isRightToLeft ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK;
  const index = text.indexOf(emphasis);
  if (index === -1) return <Text {...textProps}>{text}</Text>;
  return (
    <Text {...textProps}>
      {directionMark + text.slice(0, index)}
      <Text weight="semibold" color="text">
        {emphasis}
      </Text>
      {text.slice(index + emphasis.length)}
    </Text>
  );
}
