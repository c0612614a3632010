import type { TextEntity } from '@saanjh/contracts/posts/textEntities';
import { normalizeSearchText } from '@saanjh/contracts/searchText';
import type { ReactNode } from 'react';
import { pushScreen } from '../../navigation/pushScreen';
import { getPlatform } from '../../platform/platformServices';
import { showErrorToast } from '../../store/toasts';
import { Text, type TextProps } from './Text';

function openEntity({ type, value }: TextEntity): void {
  if (type === 'hashtag') pushScreen('Hashtag', { hashtag: normalizeSearchText(value) });
  else getPlatform().sharing.openExternalUrl(value).catch(showErrorToast);
}

/** Returns `text` with each of `entities` as a nested link. */
export function renderEntityLinks(
  text: string,
  entities: TextEntity[],
  linkProps: Pick<TextProps, 'color' | 'style'>,
): ReactNode {
  const nodes = entities.flatMap((entity, index) => [
    text.slice(entities[index - 1]?.end, entity.start),
    <Text key={entity.start} role="link" onPress={() => openEntity(entity)} {...linkProps}>
      {text.slice(entity.start, entity.end)}
    </Text>,
  ]);
  return [...nodes, text.slice(entities.at(-1)?.end)];
}
