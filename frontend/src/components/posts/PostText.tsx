import { findTextEntities, type TextEntity } from '@saanjh/contracts/posts/textEntities';
import { normalizeSearchText } from '@saanjh/contracts/searchText';
import type { ReactNode } from 'react';
import { pushScreen } from '../../navigation/pushScreen';
import { getPlatform } from '../../platform/platformServices';
import { showErrorToast } from '../../store/toasts';
import { MemberText } from '../text/MemberText';
import { Text, type TextProps } from '../text/Text';

function openEntity({ type, value }: TextEntity): void {
  if (type === 'hashtag') pushScreen('Hashtag', { hashtag: normalizeSearchText(value) });
  else getPlatform().sharing.openExternalUrl(value).catch(showErrorToast);
}

function renderEntities(text: string): ReactNode {
  const entities = findTextEntities(text);
  const nodes = entities.flatMap((entity, index) => [
    text.slice(entities[index - 1]?.end, entity.start),
    <Text key={entity.start} role="link" color="primary" onPress={() => openEntity(entity)}>
      {text.slice(entity.start, entity.end)}
    </Text>,
  ]);
  return [...nodes, text.slice(entities.at(-1)?.end)];
}

/** The text of a post or a comment, with tappable hashtags and links. */
export function PostText(props: { text: string } & Pick<TextProps, 'variant' | 'selectable'>): ReactNode {
  return <MemberText renderRun={renderEntities} {...props} />;
}
