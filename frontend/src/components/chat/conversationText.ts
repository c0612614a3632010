import type { Conversation } from '@saanjh/contracts/chat/conversations';
import type { ViewOnceState } from '@saanjh/contracts/chat/messages';
import { t } from 'i18next';
import { getFirstName } from '../../i18n/names';
import { formatHandle, isolateText } from '../../i18n/scripts';

export function getConversationTitle({ name, peer }: Conversation): string {
  return name ?? peer?.displayName ?? t('chat.group.unnamed');
}

export function getConversationSubtitle({ peer, memberCount }: Conversation): string {
  return peer ? formatHandle(peer.handle) : t('chat.memberCount', { count: memberCount });
}

export function formatFirstName(displayName: string): string {
  return isolateText(getFirstName(displayName));
}

export function formatTyping({ type }: Conversation, typistName: string): string {
  return type === 'direct'
    ? t('chat.room.typing')
    : t('chat.room.memberTyping', { name: formatFirstName(typistName) });
}

export function getViewOnceLabel(state: ViewOnceState): string {
  const keys = {
    unopened: 'chat.viewOnce.label',
    opened: 'chat.message.states.opened',
    expired: 'chat.viewOnce.expired',
  } as const;
  return t(keys[state]);
}
