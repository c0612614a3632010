import { countGraphemes } from '@saanjh/contracts/text';
import type { ReactNode } from 'react';
import { formatNumber } from '../../i18n/numbers';
import { Text } from './Text';

/** "31/500", counted in graphemes as the server counts, and red past the limit. */
export function LengthCounter({
  text,
  maxGraphemeCount,
}: {
  text: string;
  maxGraphemeCount: number;
}): ReactNode {
  const graphemeCount = countGraphemes(text.trim());
  return (
    <Text
      variant="caption"
      maxScale={1.4}
      color={graphemeCount > maxGraphemeCount ? 'danger' : 'textSecondary'}
    >
      {`${formatNumber(graphemeCount)}/${formatNumber(maxGraphemeCount)}`}
    </Text>
  );
}
