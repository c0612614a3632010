import { DAY_MS, HOUR_MS } from '@saanjh/contracts/durations';
import { saveJournalMessage } from '../../backend/dev/testing/testJournal';
import { MAX_RECAP_RETRY_COUNT } from '../../backend/src/services/journal/recaps/recapAttempt.service';
import { writeDueRecaps } from '../../backend/src/services/journal/recaps/recapJob.service';
import { failRequests, stallRequests } from '../support/apiFaults';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  createJournalUser,
  getReplies,
  openCheckIn,
  selectMessageOption,
  sendCheckInMessage,
} from '../support/journal';

test('Chronicle with history', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'meera' }));
  await phone.openTab('Chronicle');
  await expect(phone.getButton(/AI-generated.*Weekly recap/)).toBeVisible();
  await captureScreen(phone, 'journal-chronicle', { isMainScreen: true });

  await phone.page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expect(phone.getText('Remind me at')).toBeVisible();
  await phone.getButton('Get help').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'journal-chronicle-end');

  await phone.getButton('Calendar').click();
  await phone.getButton('Previous month').click();
  await captureScreen(phone, 'journal-calendar', { isMainScreen: true });

  await phone.getButton('Search your journal').click();
  await captureScreen(phone, 'journal-search-idle');
  await phone.page.getByRole('searchbox').fill('zebra');
  await expect(phone.getText('Nothing found')).toBeVisible();
  await captureScreen(phone, 'journal-search-empty');
  await phone.page.getByRole('searchbox').fill('rasam');
  await expect(phone.getText('2 check-ins')).toBeVisible();
  await captureScreen(phone, 'journal-search');

  await phone.getButton(/Paati taught/).click();
  await captureScreen(phone, 'journal-past-entry');
  await phone.getButton('More options').click();
  await captureScreen(phone, 'journal-entry-menu');
});

test('recaps', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'meera' }));
  await phone.navigateTo('Recaps');
  await expect(phone.getButton(/AI-generated/).nth(2)).toBeVisible();
  await captureScreen(phone, 'journal-recaps');
  await phone
    .getButton(/Weekly recap/)
    .first()
    .click();
  await captureScreen(phone, 'journal-recap', { isMainScreen: true });
});

test('journal privacy', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'meera' }));
  await phone.navigateTo('JournalPrivacy');
  await expect(phone.getText(/· To (reply|write|answer)/)).toBeVisible();
  await captureScreen(phone, 'journal-privacy', { isMainScreen: true });

  await phone.getButton(/^Erase my journal/).click();
  await captureScreen(phone, 'journal-erase');
  await phone.getButton('Cancel').click();

  await phone.getButton(/^When AI read/).click();
  await captureScreen(phone, 'journal-access-records');

  await phone.navigateTo('JournalExport');
  await captureScreen(phone, 'journal-export');
  await stallRequests(phone.page, /^\/journal\/changes/);
  await phone.getButton('Export').click();
  await captureScreen(phone, 'journal-export-progress');
});

test('journal privacy with AI off, a failed read and no connection', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await failRequests(phone.page, /^\/journal\/access/);
  await phone.navigateTo('JournalAccessRecords');
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'journal-access-records-error');

  await phone.navigateTo('JournalPrivacy');
  await phone.setDevice({ isOnline: false });
  await phone.page.getByRole('switch', { name: 'Replies and recaps' }).click();
  await captureScreen(phone, 'journal-privacy-offline');

  await phone.navigateTo('Recaps');
  await captureScreen(phone, 'journal-recaps-off');
});

test('first check-in', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ displayName: 'Nila Thomas' }));
  await phone.openTab('Chronicle');
  await expect(phone.getText('Start your first check-in')).toBeVisible();
  await captureScreen(phone, 'journal-chronicle-empty');

  await phone.getButton('Begin writing').click();
  await captureScreen(phone, 'journal-ai-notice');
  await phone.getButton('Start writing').click();
  await captureScreen(phone, 'journal-check-in-blank');

  await phone.page.getByRole('radio', { name: 'Good' }).click();
  backend.fakes.state.nextModelResponse =
    'You walked in braced for the review, yet the call is what you wrote about first. An unhurried hour seems to have mattered more.\n\nWhat would make room for another hour like that?';
  await sendCheckInMessage(
    phone,
    'Amma called during lunch and we talked for an hour about nothing. I had forgotten how much I like that. The review went better than I feared, too.',
  );
  await expect(phone.getText('another hour like that?')).toBeVisible();
  await captureScreen(phone, 'journal-check-in', { isMainScreen: true });

  await phone.setDevice({ isOnline: false });
  await sendCheckInMessage(phone, 'Maybe Sunday mornings, before the house wakes up.');
  await captureScreen(phone, 'journal-check-in-offline');

  await selectMessageOption(phone, 'Delete');
  await expect(phone.getText('Delete this message?')).toBeVisible();
  await captureScreen(phone, 'journal-delete-message');
  await phone.getButton('Cancel').click();
  await selectMessageOption(phone, 'Edit');
  await expect(phone.getButton('Save')).toBeVisible();
  await captureScreen(phone, 'journal-edit-message');
  await phone.getButton('Close').click();

  await phone.getButton('Done').click();
  await captureScreen(phone, 'journal-chronicle-offline');
});

test('check-in with no reply', async ({ backend, openPhone }) => {
  const phone = await openPhone(await createJournalUser(backend));
  await openCheckIn(phone);
  backend.fakes.state.nextModelResponse = 'I cannot help with that.';
  await sendCheckInMessage(phone, 'The bus was late, and so was I.');
  await expect(phone.getText("Can't create that")).toBeVisible();
  await captureScreen(phone, 'journal-reply-blocked');

  backend.fakes.state.faults.model = 'unavailable';
  await sendCheckInMessage(phone, 'आज शाम छत पर बैठकर चाय पी।\nشام بہت خوبصورت تھی۔');
  await expect(phone.getText('couldn’t reply')).toBeVisible();
  await captureScreen(phone, 'journal-reply-failed');

  await stallRequests(phone.page, /\/reply$/);
  await phone.getButton('Retry').click();
  await captureScreen(phone, 'journal-reply-thinking');

  await phone.returnAt(new Date(Date.now() + 30 * DAY_MS));
  await sendCheckInMessage(phone, 'Finished the last chapter on the train.');
  await expect(phone.getText('Not saved')).toBeVisible();
  await captureScreen(phone, 'journal-message-failed');
});

test('helpline', async ({ backend, openPhone }) => {
  const phone = await openPhone(await createJournalUser(backend));
  await openCheckIn(phone);
  await sendCheckInMessage(phone, 'I don’t want to live anymore');
  await expect(getReplies(phone)).toBeVisible();
  await captureScreen(phone, 'journal-helpline');
  await phone.navigateTo('GetHelp');
  await captureScreen(phone, 'journal-get-help');
});

test('empty journal screens', async ({ backend, openPhone }) => {
  const user = await backend.createUser();
  const phone = await openPhone(user);
  const screens = [
    ['Recaps', 'recaps-empty'],
    ['JournalAccessRecords', 'access-records-empty'],
    ['JournalExport', 'export-empty'],
    ['JournalEntry', 'entry-empty', { localDate: '2025-01-05' }],
    ['Recap', 'recap-missing', { recapId: user.id }],
  ] as const;
  for (const [routeName, name, params] of screens) {
    await phone.navigateTo(routeName, params);
    await expect(phone.page.getByRole('progressbar')).toHaveCount(0);
    await captureScreen(phone, `journal-${name}`);
  }
});

test('Chronicle before its first sync', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'meera' }), {
    preparePage: (page) => stallRequests(page, /^\/journal\//),
  });
  await phone.openTab('Chronicle');
  await captureScreen(phone, 'journal-chronicle-loading');

  await failRequests(phone.page, /^\/journal\//);
  await phone.launchApp();
  await phone.openTab('Chronicle');
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'journal-chronicle-error');
});

test('unwritten recap', async ({ backend, openPhone }) => {
  const user = await createJournalUser(backend);
  await saveJournalMessage(user, { writtenAt: new Date(Date.now() - 7 * DAY_MS).toISOString() });
  const phone = await openPhone(user);
  await phone.openTab('Chronicle');

  // Runs only the recap job, because the others would expire the seed data that later scenarios show.
  async function failAttempt(index: number): Promise<void> {
    backend.clock.setCurrentTime(new Date(Date.now() + DAY_MS + index * HOUR_MS));
    await writeDueRecaps(backend.context);
    backend.clock.setCurrentTime(new Date());
  }
  backend.fakes.state.faults.model = 'unavailable';
  await failAttempt(0);
  await expect(phone.getText('Writing your recap')).toBeVisible();
  await captureScreen(phone, 'journal-recap-writing');

  for (let index = 1; index <= MAX_RECAP_RETRY_COUNT; index += 1) await failAttempt(index);
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(phone, 'journal-recap-failed');
});
