import type { Conversation } from '@saanjh/contracts/chat/conversations';
import type { ViewOnceState } from '@saanjh/contracts/chat/messages';
import { SECOND_MS } from '@saanjh/contracts/durations';
import { t } from 'i18next';
import { formatHandle, isolateText } from '../../i18n/scripts';

const SECONDS_PER_MINUTE = 60;

export function getConversationTitle({ name, peer }: Conversation): string {
  return name ?? peer?.displayName ?? t('chat.group.unnamed');
}

export function getConversationSubtitle({ peer, memberCount }: Conversation): string {
  return peer ? formatHandle(peer.handle) : t('chat.memberCount', { count: memberCount });
}

export function formatFirstName(displayName: string): string {
  return isolateText(displayName.split(/\s/)[0] ?? displayName);
}

export function formatTyping({ type }: Conversation, typistName: string): string {
  return type === 'direct'
    ? t('chat.room.typing')
    : t('chat.room.memberTyping', { name: formatFirstName(typistName) });
}

/** "0:42". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / SECOND_MS);
  return `${Math.floor(seconds / SECONDS_PER_MINUTE)}:${String(seconds % SECONDS_PER_MINUTE).padStart(2, '0')}`;
}

export function getViewOnceLabel(state: ViewOnceState): string {
  const keys = {
    unopened: 'chat.viewOnce.label',
    opened: 'chat.message.states.opened',
    expired: 'chat.viewOnce.expired',
  } as const;
  return t(keys[state]);
}
