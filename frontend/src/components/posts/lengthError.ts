import { isWithinLength } from '@saanjh/contracts/text';
import { t } from 'i18next';
import { formatNumber } from '../../i18n/numbers';

export function getLengthError(text: string, maxGraphemeCount: number): string | undefined {
  if (isWithinLength(text.trim(), maxGraphemeCount)) return undefined;
  return t('posts.composer.tooLong', { amount: formatNumber(maxGraphemeCount) });
}
