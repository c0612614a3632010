import { randomUUID } from 'node:crypto';
import { getMonth } from '@saanjh/contracts/journal/calendarDays';
import { createMessageSave, saveJournalMessage } from '../testJournal';
import { PRIVATE_TEXT } from './records';
import { createEmptyRequest, createPageRequest, type RouteRequest, type RouteRow } from './routeRow';
import type { Scenario } from './scenario';

// A day with no recap, so that a change to it leaves the scenario's recap in place.
const OLD_MESSAGE = createMessageSave({ text: PRIVATE_TEXT, writtenAt: '2001-01-01T06:00:00Z' });
const { localDate: OLD_DATE, writtenAt: OLD_TIME } = OLD_MESSAGE;

async function createMessageRequest({ member }: Scenario, body?: object): Promise<RouteRequest> {
  const { id } = await saveJournalMessage(member, OLD_MESSAGE);
  return { params: { id }, body };
}

/** The message is the only one of its day, so it is the last, which is the one that gets a reply. */
async function createReplyRequest(scenario: Scenario): Promise<RouteRequest> {
  await scenario.member.delete(`/journal/days/${OLD_DATE}?writtenUntil=${OLD_TIME}`).expect(200);
  return createMessageRequest(scenario);
}

async function createDayRequest({ member }: Scenario): Promise<RouteRequest> {
  await saveJournalMessage(member, OLD_MESSAGE);
  return { params: { localDate: OLD_DATE }, query: { writtenUntil: OLD_TIME } };
}

export const JOURNAL_ROWS: RouteRow[] = [
  ['PUT /journal/messages/:id', 'member', () => ({ params: { id: randomUUID() }, body: OLD_MESSAGE })],
  ['POST /journal/messages/:id/reply', 'owner', createReplyRequest],
  ['DELETE /journal/messages/:id', 'owner', createMessageRequest],
  [
    'PATCH /journal/messages/:id',
    'owner',
    (scenario) => createMessageRequest(scenario, { text: 'Edited', editedAt: OLD_TIME }),
  ],
  [
    'PUT /journal/moods/:id',
    'member',
    () => ({ params: { id: randomUUID() }, body: { localDate: OLD_DATE, mood: 4, chosenAt: OLD_TIME } }),
  ],
  ['DELETE /journal/days/:localDate', 'member', createDayRequest],
  ['GET /journal/entries', 'member', createPageRequest],
  ['GET /journal/entries/:id', 'owner', ({ entryId: id }) => ({ params: { id } })],
  ['GET /journal/months/:month', 'member', ({ localDate }) => ({ params: { month: getMonth(localDate) } })],
  ['GET /journal/streak', 'member', ({ localDate }) => ({ query: { today: localDate } })],
  ['GET /journal/changes', 'member', () => ({ query: { after: 0 } })],
  ['GET /journal/recaps', 'member', createPageRequest],
  ['GET /journal/recaps/:id', 'owner', ({ recapId: id }) => ({ params: { id } })],
  ['GET /journal/recaps/:id/cover', 'owner', ({ recapId: id }) => ({ params: { id } })],
  ['POST /journal/recaps/:id/retry', 'owner', ({ recapId: id }) => ({ params: { id } })],
  ['GET /journal/settings', 'member', createEmptyRequest],
  ['PATCH /journal/settings', 'member', () => ({ body: { hasSeenAiNotice: true } })],
  ['GET /journal/access-records', 'member', createPageRequest],
  [
    'PUT /journal/erasures/:id',
    'member',
    async ({ backend }) => ({ caller: await backend.createUser(), params: { id: randomUUID() } }),
  ],
];
