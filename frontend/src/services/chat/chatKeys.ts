import type { QueryKey } from '@tanstack/react-query';

export const CHAT_KEYS = {
  all: ['chat'],
  lists: ['chat', 'list'],
  unread: ['chat', 'unread'],
  letters: ['chat', 'letters'],
  communities: ['chat', 'communities'],
  list: (query: string) => ['chat', 'list', query],
  conversation: (id: string) => ['chat', 'conversation', id],
  timeline: (id: string) => ['chat', 'timeline', id],
  members: (id: string) => ['chat', 'members', id],
} satisfies Record<string, QueryKey | ((id: string) => QueryKey)>;
