import type { Source } from '@saanjh/contracts/vibe/sources';
import { navigationRef } from '../../../navigation/navigationRef';

export function openSource(source: Source): void {
  if (source.kind === 'post') navigationRef.navigate('PostDetail', { postId: source.postId });
  else if (source.kind === 'journal') navigationRef.navigate('JournalEntry', { localDate: source.localDate });
  else navigationRef.navigate('SourcePage', { url: source.url });
}
