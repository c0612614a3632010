import type { AppConfig, SignInResponse } from '@saanjh/contracts/account/auth';
import type { Account, UserSummary } from '@saanjh/contracts/account/users';
import type { Conversation } from '@saanjh/contracts/chat/conversations';
import type { Message } from '@saanjh/contracts/chat/messages';
import type { Page } from '@saanjh/contracts/common';
import type { Photo } from '@saanjh/contracts/media/media';
import type { Poll, Post } from '@saanjh/contracts/posts/posts';
import { createEmptyAnswer, type VibeAnswer, type VibeQuestion } from '@saanjh/contracts/vibe/messages';
import type { VibeThread } from '@saanjh/contracts/vibe/threads';
import { randomUUID } from 'node:crypto';

const CREATED_AT = '2027-01-01T00:00:00.000Z';
const MEDIA_URL = 'https://media.test/file';

const CONFIG: AppConfig = {
  providers: [
    {
      id: 'example',
      displayName: 'Example',
      issuer: 'https://issuer.test',
      clientId: 'saanjh',
      redirectUrl: 'app.saanjh:/oauth/callback',
    },
  ],
  supportEmail: 'help@example.test',
  hasTranscription: false,
};

const ACCOUNT: Account = {
  id: randomUUID(),
  handle: 'meera',
  displayName: 'Meera Iyer',
  avatarUrl: null,
  bio: '',
  appLanguage: 'en',
  vibeLanguage: null,
  themeId: 'system',
  memoryEnabled: false,
  lock: null,
  timeZone: 'Asia/Kolkata',
  createdAt: CREATED_AT,
};
const SIGN_IN: SignInResponse = {
  userId: ACCOUNT.id,
  accessToken: 'access',
  refreshToken: 'refresh',
  isNew: false,
};
const PEER: UserSummary = {
  id: randomUUID(),
  handle: 'arjun',
  displayName: 'Arjun Rao',
  avatarUrl: MEDIA_URL,
};

function createPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

function createPhoto(): Photo {
  return {
    key: randomUUID(),
    url: MEDIA_URL,
    thumbnailUrl: MEDIA_URL,
    width: 800,
    height: 600,
    thumbhash: '',
    altText: '',
    aiGenerated: false,
  };
}

function createPost(fields: Partial<Post>): Post {
  return {
    id: randomUUID(),
    kind: 'text',
    author: PEER,
    text: '',
    photos: [],
    poll: null,
    hashtags: [],
    aiGenerated: false,
    state: 'published',
    createdAt: CREATED_AT,
    likeCount: 0,
    commentCount: 0,
    repostCount: 0,
    isLiked: false,
    isReposted: false,
    isBookmarked: false,
    quotedPost: null,
    ...fields,
  };
}

function createPhotoPost(text: string, photoCount: number): Post {
  return createPost({ kind: 'photo', text, photos: Array.from({ length: photoCount }, createPhoto) });
}

const POLL: Poll = {
  options: ['Tea', 'Coffee'],
  endsAt: CREATED_AT,
  totalVoteCount: 3,
  voteCounts: [3, 0],
  votedOptionIndex: 0,
};

const POSTS = [
  createPost({ text: 'A text post #monsoon' }),
  createPhotoPost('A single photo', 1),
  createPhotoPost('A photo grid', 3),
  createPhotoPost('A photo carousel', 5),
  createPost({ kind: 'poll', text: 'A poll', poll: POLL }),
  createPost({ kind: 'quote', text: 'A quote', quotedPost: createPost({ text: 'A quoted post' }) }),
  createPost({ kind: 'repost', quotedPost: createPost({ text: 'A reposted post' }) }),
];

const CONVERSATION: Conversation = {
  id: randomUUID(),
  type: 'direct',
  name: null,
  peer: PEER,
  community: null,
  memberCount: 2,
  role: 'member',
  canManage: false,
  canModerate: false,
  isMuted: false,
  isBlocked: false,
  lastMessage: null,
  unreadCount: 0,
  deliveredSequenceNumber: 0,
  readSequenceNumber: 0,
  receipts: { deliveredSequenceNumber: 0, openedSequenceNumber: 0 },
};

function createMessage(sequenceNumber: number, fields: Partial<Message>): Message {
  return {
    id: randomUUID(),
    conversationId: CONVERSATION.id,
    sequenceNumber,
    sender: PEER,
    kind: 'text',
    body: null,
    photo: null,
    voiceNote: null,
    waveform: [],
    viewOnceState: null,
    writtenAt: null,
    deletedBy: null,
    state: 'sent',
    createdAt: CREATED_AT,
    ...fields,
  };
}

const MESSAGES = [
  createMessage(1, { body: 'A text message https://example.test' }),
  createMessage(2, { kind: 'image', photo: createPhoto(), body: 'A caption' }),
  createMessage(3, { kind: 'image', viewOnceState: 'unopened' }),
  createMessage(4, { kind: 'voice', voiceNote: { key: randomUUID(), url: MEDIA_URL, durationMs: 6000 } }),
  createMessage(5, { kind: 'letter', body: 'A letter', writtenAt: CREATED_AT }),
];

const THREAD: VibeThread = { id: randomUUID(), title: 'Pongal', mode: 'friend', updatedAt: CREATED_AT };
const QUESTION: VibeQuestion = {
  id: randomUUID(),
  threadId: THREAD.id,
  role: 'user',
  content: 'When is Pongal?',
  createdAt: CREATED_AT,
};
const ANSWER_TEXT =
  '## Pongal\n\n- It is in **January** [1].\n\n| Day | Name |\n| --- | --- |\n| 1 | Bhogi |';
const ANSWER: VibeAnswer = {
  ...createEmptyAnswer({
    id: randomUUID(),
    threadId: THREAD.id,
    questionId: QUESTION.id,
    createdAt: CREATED_AT,
  }),
  state: 'complete',
  content: ANSWER_TEXT,
  sources: [
    { kind: 'web', index: 1, title: 'Festivals', url: 'https://example.test', domain: 'example.test' },
  ],
  citations: [
    {
      markerOffset: ANSWER_TEXT.indexOf('[1]'),
      sourceIndex: 1,
      claim: 'It is in January.',
      quote: 'Pongal falls in January.',
      textBefore: '',
      textAfter: '',
      supportStatus: 'lexical_match',
    },
  ],
};

/** Response bodies by request path, with one record of each kind that the screens draw differently. */
export const API_RESPONSES: Record<string, object> = {
  '/config': CONFIG,
  '/auth/example': SIGN_IN,
  '/me': ACCOUNT,
  '/feed': createPage(POSTS),
  '/conversations': createPage([CONVERSATION]),
  [`/conversations/${CONVERSATION.id}/messages`]: { ...createPage(MESSAGES), revision: 0 },
  '/vibe/threads': createPage([THREAD]),
  [`/vibe/threads/${THREAD.id}/messages`]: createPage([ANSWER, QUESTION]),
};
