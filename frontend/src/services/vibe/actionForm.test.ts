import type { VibeAction } from '@saanjh/contracts/vibe/actions';
import { describe, expect, it } from 'vitest';
import { createActionForm, getActionChanges } from './actionForm';

const ARJUN = { id: 'arjun', handle: 'arjun', displayName: 'Arjun', avatarUrl: null };
const PRIYA = { id: 'priya', handle: 'priya', displayName: 'Priya', avatarUrl: null };
const ACTION: VibeAction = {
  id: 'action',
  type: 'multi_send',
  state: 'drafted',
  revision: 1,
  errorCode: null,
  postId: null,
  photo: null,
  payload: {
    text: 'I am late',
    recipients: [
      { name: 'Arjun', user: ARJUN, candidates: [], conversationId: null, errorCode: null },
      { name: 'Priya', user: null, candidates: [PRIYA], conversationId: null, errorCode: null },
    ],
  },
};
const FORM = createActionForm(ACTION);

describe('getActionChanges', () => {
  it('leaves an ambiguous name on the card when only the text changes', () => {
    expect(getActionChanges(ACTION, { ...FORM, text: 'On my way' })).toEqual({ text: 'On my way' });
  });

  it('names every recipient when the selection changes', () => {
    expect(getActionChanges(ACTION, { ...FORM, recipients: [ARJUN, PRIYA] })?.recipientIds).toEqual([
      'arjun',
      'priya',
    ]);
  });

  it.each([
    ['blank text', { text: ' ' }],
    ['no recipient', { recipients: [] }],
  ])('returns null for %s', (_description, fields) => {
    expect(getActionChanges(ACTION, { ...FORM, ...fields })).toBeNull();
  });
});
