import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';

interface EmphasizedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** A value that was interpolated into `text`, such as a name or a count. */
  emphasis: string;
}

/** A whole translated sentence, with the first occurrence of `emphasis` in bold wherever the language puts it. */
export function EmphasizedText({ text, emphasis, ...textProps }: EmphasizedTextProps): ReactNode {
  const index = text.indexOf(emphasis);
  if (index === -1) return <Text {...textProps}>{text}</Text>;
  return (
    <Text {...textProps}>
      {text.slice(0, index)}
      <Text weight="semibold" color="text">
        {emphasis}
      </Text>
      {text.slice(index + emphasis.length)}
    </Text>
  );
}
