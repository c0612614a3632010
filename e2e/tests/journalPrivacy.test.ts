import { DAY_MS } from '@saanjh/contracts/durations';
import { saveJournalMessage } from '../../backend/dev/testing/testJournal';
import { expect, test } from '../support/fixtures';
import {
  createJournalUser,
  getCheckInInput,
  getReplies,
  openCheckIn,
  sendCheckInMessage,
} from '../support/journal';

const MARKER = 'saffron heron';

/** Also decodes base64, so that a value which is encoded but not encrypted is found. */
function containsMarker(content: string): boolean {
  const decodedRuns = (content.match(/[\w+/]{16,}/g) ?? []).map((run) =>
    Buffer.from(run, 'base64').toString(),
  );
  return [content, ...decodedRuns].some((text) => text.includes(MARKER));
}

test('the marker search finds plain and base64 text', () => {
  const storedValues = [MARKER, `1:${btoa(JSON.stringify({ text: MARKER }))}`];

  expect(storedValues.map(containsMarker)).toEqual([true, true]);
});

test('journal text is in no stored value, notification or crash report', async ({ backend, openPhone }) => {
  const phone = await openPhone(await createJournalUser(backend));
  await openCheckIn(phone);
  await sendCheckInMessage(phone, `I saw a ${MARKER}.`);
  await expect(getReplies(phone)).toHaveCount(1);
  await backend.advanceTime(8 * DAY_MS);
  await expect.poll(() => phone.readStorage()).toContain('journal/copy/cover/');
  await phone.setDevice({ isOnline: false });
  await sendCheckInMessage(phone, `A queued ${MARKER}.`);
  await getCheckInInput(phone).fill(`A drafted ${MARKER}.`);
  await expect.poll(() => phone.readStorage()).toMatch(/draft\/journal.*journal\/copy\/month\/.*outbox\//);

  const content = (await phone.readStorage()) + JSON.stringify(await phone.readDevice());

  expect(containsMarker(content)).toBe(false);
});

test('turning the AI off in the first sheet keeps the entry from the model', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createUser());
  await openCheckIn(phone);
  await phone.page.getByRole('switch', { name: 'Replies and recaps' }).click();
  await phone.getButton('Start writing').click();

  await sendCheckInMessage(phone, `I told nobody about the ${MARKER}.`);
  await expect(phone.getText(/^Saved$/)).toBeVisible();
  await backend.advanceTime(8 * DAY_MS);

  expect(containsMarker(JSON.stringify(backend.fakes.state.requests))).toBe(false);
});

test('the JSON export is versioned and holds every entry, oldest first', async ({ backend, openPhone }) => {
  const user = await createJournalUser(backend);
  await saveJournalMessage(user, { text: 'She said "नमस्ते".', writtenAt: '2025-01-05T10:00:00Z' });
  await saveJournalMessage(user, { text: 'Second day.', writtenAt: '2025-01-06T10:00:00Z' });
  const phone = await openPhone(user);
  await phone.navigateTo('JournalExport');

  await phone.page.getByRole('radio', { name: 'JSON' }).click();
  await phone.getButton('Export').click();

  await expect(phone.getText('Your journal was exported.')).toBeVisible();
  expect(JSON.parse((await phone.readDevice()).sharedFiles[0]?.content ?? '')).toMatchObject({
    version: 1,
    entries: [{ messages: [{ text: 'She said "नमस्ते".' }] }, { messages: [{ text: 'Second day.' }] }],
  });
});

test('erasing the journal removes its entries, recaps and covers from the phone', async ({
  backend,
  openPhone,
}) => {
  const user = await createJournalUser(backend);
  await saveJournalMessage(user);
  await backend.advanceTime(8 * DAY_MS);
  const phone = await openPhone(user);
  await phone.openTab('Chronicle');
  await expect.poll(() => phone.readStorage()).toContain('journal/copy/cover/');

  await phone.getButton(/^Journal privacy/).click();
  await phone.getButton(/^Erase my journal/).click();
  await phone.getButton('Erase everything').click();

  await expect(phone.getText('Your journal has been erased.')).toBeVisible();
  expect(await phone.readStorage()).not.toMatch(/journal\/copy\/(month|cover)/);
});

test('letting Vibe use the journal offers to turn memory on too', async ({ backend, openPhone }) => {
  const user = await createJournalUser(backend);
  const phone = await openPhone(user);
  await phone.navigateTo('JournalPrivacy');

  await phone.page.getByRole('switch', { name: 'Let Vibe use my journal' }).click();
  await phone.getButton('Turn both on').click();

  await expect.poll(async () => (await user.get('/journal/settings')).body.vibeAccessEnabled).toBe(true);
  expect((await user.get('/me')).body.memoryEnabled).toBe(true);
});

test('a refused choice in the first sheet can be retried from the check-in', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createUser());
  await phone.page.route(
    '**/journal/settings',
    (route) =>
      route.fulfill({ status: 500, json: { error: { code: 'internal_error', message: 'injected fault' } } }),
    { times: 1 },
  );
  await openCheckIn(phone);
  await phone.getButton('Start writing').click();
  await sendCheckInMessage(phone, 'I walked by the lake.');

  await phone.getButton('Retry').click();

  await expect(getReplies(phone)).toHaveCount(1);
});
