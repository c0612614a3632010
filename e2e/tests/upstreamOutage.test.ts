import { failRequests } from '../support/apiFaults';
import { expect, test } from '../support/fixtures';
import { createJournalUser, getReplies, openCheckIn, sendCheckInMessage } from '../support/journal';
import { getPostCard, writePost } from '../support/posts';
import { sendToVibe } from '../support/vibe';

test('Vibe says that the model is down, and answers on Retry', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  backend.fakes.state.faults = { model: 'unavailable' };
  await sendToVibe(phone, 'Hello');
  await expect(phone.getText(/^The AI isn’t answering right now/)).toBeVisible();

  Object.assign(backend.fakes.state, { faults: {}, nextModelResponse: 'Back again.' });
  await phone.getButton('Retry').click();

  await expect(phone.getText('Back again.')).toBeVisible();
});

test('Vibe says that search is down', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  backend.fakes.state.faults = { search: 'unavailable' };

  await sendToVibe(phone, 'How can I sleep better?');

  await expect(phone.getText(/^Search is down$/)).toBeVisible();
});

test('a check-in is saved while the model is down, and gets one reply on Retry', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await createJournalUser(backend));
  backend.fakes.state.faults = { model: 'unavailable' };
  await openCheckIn(phone);
  await sendCheckInMessage(phone, 'I walked by the lake.');
  await expect(phone.getText('Your words are saved, but the companion couldn’t reply.')).toBeVisible();

  backend.fakes.state.faults = {};
  await phone.getButton('Retry').click();

  await expect(getReplies(phone)).toHaveCount(1);
});

test('a photo post is Pending while storage is down, and is then published with no tap', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createUser(), { device: { pickedPhotoCount: 1 } });
  await failRequests(phone.page, /^\/files\//);
  await writePost(phone, 'Evening walk');
  await phone.getButton('Add photos').click();
  await phone.getButton('Remove photo 1').hover();
  const failedUpload = phone.page.waitForResponse((response) => response.status() === 503);
  await phone.getButton('Post').click();
  await failedUpload;
  await expect(phone.getText('Pending')).toBeVisible();

  await phone.page.unrouteAll();

  await expect(phone.getText('Pending')).toBeHidden();
  await expect(getPostCard(phone, 'Evening walk')).toBeVisible();
});
