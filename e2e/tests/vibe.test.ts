import { saveJournalMessage } from '../../backend/dev/testing/testJournal';
import { askVibe, setSearchPages } from '../../backend/dev/testing/testVibe';
import { expect, test } from '../support/fixtures';
import { askVibeOnPhone, createUserWithJournalAccess, openLongThread, sendToVibe } from '../support/vibe';

const MIN_WORD_WIDTH = 10;
const SMALL_TALK = 'Hello';
const LONG_ANSWER = `First line.\n\n${'A line.\n\n'.repeat(50)}Last line.`;
const SLOW_LONG_ANSWER = { nextModelResponse: LONG_ANSWER, tokenDelayMs: 100 };
const LONG_ANSWER_TIMEOUT = { timeout: 40_000 };

test('a suggested question is answered, and its source chip opens the page', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createUser());
  backend.fakes.state.tokenDelayMs = 60;
  await phone.openTab('Vibe');

  await phone.getButton('How can I sleep better?').click();
  await expect(phone.getText('Writing…')).toBeVisible();
  await phone.page.getByRole('link', { name: 'How to sleep better' }).click();

  await expect(
    phone.page.frameLocator('iframe').getByRole('heading', { name: 'How to sleep better' }),
  ).toBeVisible();
});

test('a citation with a changed number is marked, and its sheet quotes the page', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createUser());
  setSearchPages(backend, {
    'Fort tickets': '<p>A ticket to the fort costs ₹40 for each adult visitor.</p>',
  });
  backend.fakes.state.nextModelResponse = 'A ticket to the fort costs ₹65 [1].';
  await askVibeOnPhone(phone, 'What does a ticket to the fort cost?');

  await phone.getButton('Source 1, which doesn’t say this').click();

  await expect(phone.page.getByRole('dialog')).toContainText('costs ₹40');
});

test('a citation marker never starts a line', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  const wordsOfEveryLength = Array.from({ length: 60 }, (_, index) => 'z'.repeat(2 + ((index * 7) % 11)));
  backend.fakes.state.nextModelResponse = wordsOfEveryLength.map((word) => `${word} [1].`).join(' ');

  await askVibeOnPhone(phone, 'How can I sleep better?');

  const lineStartX = await phone.getText(/^zz/).evaluate((paragraph) => paragraph.getBoundingClientRect().x);
  const minMarkerX = await phone
    .getButton(/^Source 1/)
    .evaluateAll((markers) => Math.min(...markers.map((marker) => marker.getBoundingClientRect().x)));
  expect(minMarkerX).toBeGreaterThan(lineStartX + MIN_WORD_WIDTH);
});

test('an image that retrieval did not return is never requested', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  const imageUrl = `${backend.apiUrl}/invented.png`;
  const requestedUrls: string[] = [];
  phone.page.on('request', (request) => requestedUrls.push(request.url()));
  backend.fakes.state.nextModelResponse = `![Photo](${imageUrl})\n\nHere it is.`;

  await askVibeOnPhone(phone, SMALL_TALK);

  await expect(phone.getText('Here it is.')).toBeVisible();
  expect(requestedUrls).not.toContain(imageUrl);
});

test('an answer arrives whole, and once, after the signal drops midway', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  Object.assign(backend.fakes.state, SLOW_LONG_ANSWER);
  await sendToVibe(phone, SMALL_TALK);
  await expect(phone.getText('First line.')).toBeVisible();

  await phone.setDevice({ isOnline: false });
  await expect(phone.getText('Needs internet')).toBeVisible();
  await phone.setDevice({ isOnline: true });

  await expect(phone.getButton('Copy')).toBeVisible(LONG_ANSWER_TIMEOUT);
  await expect(phone.getText(/ line\.$/)).toHaveText(LONG_ANSWER.split('\n\n'));
});

test('an answer stays in its own thread when the member starts another', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  Object.assign(backend.fakes.state, SLOW_LONG_ANSWER);
  await sendToVibe(phone, SMALL_TALK);
  await expect(phone.getText('First line.')).toBeVisible();

  await phone.getButton('New conversation').click();
  await expect(phone.getText(/ line\.$/)).toHaveCount(0);
  await phone.getButton('History').click();
  await phone.getButton(/^Hello/).click();

  await expect(phone.getText(/ line\.$/)).toHaveText(LONG_ANSWER.split('\n\n'), LONG_ANSWER_TIMEOUT);
});

test('the list follows the stream until the member scrolls up', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  Object.assign(backend.fakes.state, SLOW_LONG_ANSWER);
  await sendToVibe(phone, SMALL_TALK);
  await expect(phone.getText('A line.').nth(22)).toBeInViewport(LONG_ANSWER_TIMEOUT);

  await phone.getText('First line.').scrollIntoViewIfNeeded();
  await expect(phone.getText('Last line.')).toBeVisible(LONG_ANSWER_TIMEOUT);

  await expect(phone.getText('First line.')).toBeInViewport();
});

test('Show earlier messages scrolls to the newest of the loaded turns', async ({ backend, openPhone }) => {
  const user = await backend.createUser();
  const phone = await openPhone(user);
  // A page holds ten turns, so the first page starts at "Hello 7".
  await openLongThread(phone, user, 16);

  await phone.getButton('Show earlier messages').click();

  await expect(phone.getText('Hello 6')).toBeInViewport();
});

test('Stop cancels the model request and keeps the text so far', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  Object.assign(backend.fakes.state, SLOW_LONG_ANSWER);
  await sendToVibe(phone, SMALL_TALK);
  await expect(phone.getText('First line.')).toBeVisible();

  await phone.getButton('Stop').click();

  await expect.poll(() => backend.fakes.state.cancelledModelResponseCount).toBe(1);
  await expect(phone.getText('First line.')).toBeVisible();
});

test('an answer offers Retry once when search is down', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  backend.fakes.state.faults.search = 'unavailable';

  await askVibeOnPhone(phone, 'What is the best time to visit Hampi?');

  await expect(phone.getButton('Retry')).toHaveText(['Retry']);
});

test('Retry replaces the answer', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  backend.fakes.state.nextModelResponse = 'First attempt.';
  await askVibeOnPhone(phone, SMALL_TALK);
  backend.fakes.state.nextModelResponse = 'Second attempt.';

  await phone.getButton('Retry').click();

  await expect(phone.getText(/attempt\.$/)).toHaveText(['Second attempt.']);
});

test('a thread can be renamed and then deleted', async ({ backend, openPhone }) => {
  const user = await backend.createUser();
  await askVibe(user, SMALL_TALK);
  const phone = await openPhone(user);
  await phone.navigateTo('VibeHistory');

  await phone.getButton('Options for Hello').click();
  await phone.selectMenuItem('Rename');
  await phone.page.getByRole('textbox', { name: 'Name' }).fill('Greetings');
  await phone.getButton('Save').click();
  await phone.getButton('Options for Greetings').click();
  await phone.selectMenuItem('Delete');
  await phone.getButton('Delete').click();

  await expect(phone.getText('No conversations yet')).toBeVisible();
});

test('a remembered fact is shown under the answer, and can be deleted', async ({ backend, openPhone }) => {
  const user = await backend.createUser();
  await user.patch('/me', { memoryEnabled: true });
  const phone = await openPhone(user);
  await askVibeOnPhone(phone, 'I am vegetarian');

  await phone.page.getByRole('link', { name: 'Remembered' }).click();
  await phone.getButton(/^Forget:/).click();

  await expect(phone.getText('Nothing remembered')).toBeVisible();
});

test('an answer from the journal has no Share or Report', async ({ backend, openPhone }) => {
  const user = await createUserWithJournalAccess(backend);
  await saveJournalMessage(user);
  const phone = await openPhone(user);

  await askVibeOnPhone(phone, 'What did I write today?');

  await expect(phone.getButton('Read 1 journal day')).toBeVisible();
  await expect(phone.getButton(/^(Share|Report)$/)).toHaveCount(0);
});

test('an answer leaves the screen when its journal text is deleted', async ({ backend, openPhone }) => {
  const user = await createUserWithJournalAccess(backend);
  const message = await saveJournalMessage(user, { text: 'I walked by the lake.' });
  const phone = await openPhone(user);
  await askVibeOnPhone(phone, 'What did I write today?');
  await expect(phone.getText('lake')).toBeVisible();

  await user.delete(`/journal/messages/${message.id}`);

  await expect(phone.getText('lake')).toHaveCount(0);
});

test('a question sent offline is in the composer after a restart', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await expect.poll(() => phone.readStorage()).toContain('query/');
  await phone.setDevice({ isOnline: false });
  await sendToVibe(phone, 'Will it rain?');
  await expect(phone.getButton('Retry')).toBeVisible();

  await phone.launchApp();
  await phone.openTab('Vibe');

  await expect(phone.page.getByRole('textbox', { name: 'Ask Vibe anything' })).toHaveValue('Will it rain?');
});
