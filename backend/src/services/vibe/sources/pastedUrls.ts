import { findTextEntities } from '@saanjh/contracts/posts/textEntities';
import { isHttpUrl } from '../../../integrations/pages/addressRules';

const MAX_PASTED_URL_COUNT = 3;

export function findPastedUrls(text: string): string[] {
  const urls = findTextEntities(text)
    .filter(({ type }) => type === 'link')
    .map(({ value }) => value);
  return [...new Set(urls)].filter(isHttpUrl).slice(0, MAX_PASTED_URL_COUNT);
}
