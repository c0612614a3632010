import { saveJournalMessage } from '../../backend/dev/testing/testJournal';
import { askVibe } from '../../backend/dev/testing/testVibe';
import { failRequests, stallRequests } from '../support/apiFaults';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  askInNewThread,
  askVibeOnPhone,
  createUserWithJournalAccess,
  openLongThread,
  sendToVibe,
} from '../support/vibe';

const REPORT_QUESTION = 'When should I visit Hampi, and what should I see first?';
const FORMATTED_ANSWER = `### Your first three weeks
1. Walk briskly for **five minutes**
2. Run gently, and keep it *easy*
   - Slow down if you cannot talk

| Week | Run | Walk |
| --- | --- | --- |
| First | 1 minute | 2 minutes |
| Third | 3 minutes | 1 minute |

> Rest days are part of the plan.

Work out your \`pace\` like this:

\`\`\`
pace = minutes / kilometres
\`\`\``;

test('Vibe report and its sources', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'meera' }));
  await phone.openTab('Vibe');
  await captureScreen(phone, 'vibe-new-thread', { isMainScreen: true });

  await askVibeOnPhone(phone, REPORT_QUESTION);
  await captureScreen(phone, 'vibe-report', { isMainScreen: true });

  await phone.getButton(/^Read \d pages?$/).click();
  await captureScreen(phone, 'vibe-source-list');
  await phone.getButton('Close').click();

  await phone
    .getButton(/^Source \d$/)
    .first()
    .click();
  await captureScreen(phone, 'vibe-citation', { isMainScreen: true });

  await phone.getButton('Open the original page').click();
  await expect(phone.page.frameLocator('iframe').getByRole('heading').first()).toBeVisible();
  await captureScreen(phone, 'vibe-page');

  await phone.getButton('Close').click();
  await phone.setDevice({ isOnline: false });
  await phone.page.getByRole('link', { name: 'Open source 1' }).last().click();
  await captureScreen(phone, 'vibe-page-offline');

  await stallRequests(phone.page, /^\/pages\//);
  await phone.setDevice({ isOnline: true });
  await captureScreen(phone, 'vibe-page-loading');

  await phone.getButton('Close').click();
  await phone.navigateTo('SourcePage', { url: 'about:blank' });
  await captureScreen(phone, 'vibe-page-error');
});

test('Vibe answer kinds', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'meera' }));
  backend.fakes.state.nextModelResponse = FORMATTED_ANSWER;
  await askInNewThread(phone, 'I have decided that I will run this year');
  await captureScreen(phone, 'vibe-markdown');

  backend.fakes.state.nextModelResponse =
    'نیند کے لیے **تین** باتیں:\n\n- روز ایک ہی وقت پر سوئیں [1]۔\n- شام کو چائے نہ پئیں [1]۔';
  await askInNewThread(phone, 'How can I sleep better?');
  await captureScreen(phone, 'vibe-answer-urdu');

  backend.fakes.state.nextModelResponse =
    'The roads to Ladakh are usually open from about June to September [1]. Leh lies at about **5,200 metres** [1].';
  await askInNewThread(phone, 'How high is Leh in Ladakh?');
  await captureScreen(phone, 'vibe-answer-unsupported');
  await phone.getButton(/doesn’t say this/).click();
  await captureScreen(phone, 'vibe-citation-unsupported');
  await phone.getButton('Close').click();

  await askInNewThread(phone, 'What did I write yesterday?');
  await captureScreen(phone, 'vibe-journal-access-off');

  await askInNewThread(phone, 'What is new in my feed?');
  await askVibeOnPhone(phone, 'Find Priya');
  await captureScreen(phone, 'vibe-answer-posts-and-people');

  await askInNewThread(phone, 'I don’t want to live anymore');
  await captureScreen(phone, 'vibe-helpline');
});

test('Vibe answer states', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  const { state } = backend.fakes;
  await askVibeOnPhone(phone, 'How do I make a bomb?');
  await captureScreen(phone, 'vibe-blocked');

  await askInNewThread(phone, 'Who invented the zeppelin?');
  state.faults = { search: 'unavailable' };
  await askVibeOnPhone(phone, 'How is Pongal celebrated?');
  await captureScreen(phone, 'vibe-nothing-found-and-search-down');

  state.faults = { model: 'unavailable' };
  await askInNewThread(phone, 'How can I sleep better?');
  await phone.setDevice({ isOnline: false });
  await askVibeOnPhone(phone, 'Are you there?');
  await captureScreen(phone, 'vibe-error-and-offline');

  await phone.setDevice({ isOnline: true });
  await phone.getButton('New conversation').click();
  state.faults = { search: 'hang' };
  await sendToVibe(phone, REPORT_QUESTION);
  await expect(phone.getText('Searching…')).toBeVisible();
  await captureScreen(phone, 'vibe-searching');

  await phone.getButton('New conversation').click();
  Object.assign(state, { faults: {}, tokenDelayMs: 200 });
  await sendToVibe(phone, REPORT_QUESTION);
  await expect(phone.getText(/February/)).toBeVisible();
  await captureScreen(phone, 'vibe-streaming');
  await phone.getButton('Stop').click();
  await captureScreen(phone, 'vibe-stopped');
});

test('Vibe history', async ({ backend, openPhone }) => {
  const user = await backend.createUser();
  const phone = await openPhone(user);
  await phone.openTab('Vibe');
  await phone.getButton('History').click();
  await expect(phone.getText('No conversations yet')).toBeVisible();
  await captureScreen(phone, 'vibe-history-empty');

  await askVibe(user, 'How do I build an emergency fund?', { mode: 'mentor' });
  await askVibe(user, 'I had a long day');
  await askVibe(user, REPORT_QUESTION);
  await expect(phone.getButton(`Options for ${REPORT_QUESTION}`)).toBeVisible();
  await captureScreen(phone, 'vibe-history');

  await phone.getButton('Options for I had a long day').click();
  await phone.selectMenuItem('Rename');
  await expect(phone.getButton('Save')).toBeVisible();
  await captureScreen(phone, 'vibe-history-rename');
  await phone.getButton('Close').click();

  await phone.getButton('Options for I had a long day').click();
  await phone.selectMenuItem('Delete');
  await expect(phone.getButton('Delete')).toBeVisible();
  await captureScreen(phone, 'vibe-history-delete');
  await phone.getButton('Cancel').click();

  await stallRequests(phone.page, /\/messages$/);
  await phone.getButton(/^I had a long day/).click();
  await captureScreen(phone, 'vibe-thread-loading');

  await failRequests(phone.page, /\/messages$/);
  await phone.getButton('History').click();
  await phone.getButton(/^How do I build/).click();
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'vibe-thread-error');
});

test('Vibe long thread', async ({ backend, openPhone }) => {
  const user = await backend.createUser();
  const phone = await openPhone(user);
  await openLongThread(phone, user, 14);
  await captureScreen(phone, 'vibe-thread-long');

  await phone.getButton('Show earlier messages').click();
  await expect(phone.getText('Hello 4')).toBeVisible();
  await captureScreen(phone, 'vibe-thread-earlier');
});

test('Vibe lists without data', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  for (const [screenName, name] of [
    ['VibeHistory', 'history'],
    ['Memory', 'memory'],
  ] as const) {
    await failRequests(phone.page, /\/(threads|memories)$/);
    await phone.navigateTo(screenName);
    await expect(phone.getButton('Retry')).toBeVisible();
    await captureScreen(phone, `vibe-${name}-error`);

    await stallRequests(phone.page, /\/(threads|memories)$/);
    await phone.getButton('Retry').click();
    await captureScreen(phone, `vibe-${name}-loading`);
  }
});

test('Vibe memory', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await phone.navigateTo('Memory');
  await expect(phone.getText('Nothing remembered')).toBeVisible();
  await captureScreen(phone, 'vibe-memory-off');

  await phone.page.getByRole('switch').click();
  await phone.getButton('Back').click();
  await askVibeOnPhone(phone, 'I am vegetarian. I live in Pune. My sister is called Anu.');
  await captureScreen(phone, 'vibe-memory-saved');

  await phone.page.getByRole('link', { name: 'Remembered' }).first().click();
  await expect(phone.getButton('Clear all')).toBeVisible();
  await captureScreen(phone, 'vibe-memory');

  await phone.getButton('Clear all').click();
  await captureScreen(phone, 'vibe-memory-clear');

  await phone.getButton('Cancel').click();
  await phone.setDevice({ isOnline: false });
  await captureScreen(phone, 'vibe-memory-offline');
});

test('Vibe answer from the journal', async ({ backend, openPhone }) => {
  const user = await createUserWithJournalAccess(backend);
  const message = await saveJournalMessage(user, {
    text: 'I walked by the lake with Amma, and we saw pelicans.',
  });
  const phone = await openPhone(user);
  await askVibeOnPhone(phone, 'What did I write today?');
  await captureScreen(phone, 'vibe-answer-journal');

  await user.delete(`/journal/messages/${message.id}`);
  await expect(phone.getText('This answer was deleted')).toBeVisible();
  await captureScreen(phone, 'vibe-answer-deleted');
});
