import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { askInNewThread, askVibeOnPhone } from '../support/vibe';

test('post, letter and poll cards', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ displayName: 'Nila Thomas' }));
  await askVibeOnPhone(phone, 'Post that I finished my first marathon today');
  await phone.getButton('Confirm').click();
  await askVibeOnPhone(phone, 'Write Arjun a letter for his birthday on 14 March');
  await captureScreen(phone, 'vibe-action-letter', { isMainScreen: true });

  await phone.getButton('Edit').click();
  await captureScreen(phone, 'vibe-action-edit-letter');
  await phone.getButton('Close').click();
  await phone.getButton('Confirm').click();

  await askVibeOnPhone(phone, 'Make a poll asking tea or coffee');
  await captureScreen(phone, 'vibe-action-poll');
  await phone.getButton('Edit').click();
  await captureScreen(phone, 'vibe-action-edit-poll');
  await phone.getButton('Close').click();
  await phone.getButton('Cancel').click();
  await expect(phone.getText('Cancelled')).toBeVisible();
  await captureScreen(phone, 'vibe-action-outcomes');
});

test('message cards', async ({ backend, openPhone }) => {
  const user = await backend.createUser({ displayName: 'Nila Thomas' });
  await backend.createUser({ handle: 'farhan', displayName: 'Farhan Ali' });
  const blocker = await backend.createUser({ handle: 'tenzin', displayName: 'Tenzin Dolma' });
  const phone = await openPhone(user);
  await askVibeOnPhone(phone, 'Tell Priya I am running late');
  await captureScreen(phone, 'vibe-action-choose-person');

  await askInNewThread(phone, 'Message Farhan and Tenzin that dinner is at eight');
  await captureScreen(phone, 'vibe-action-multi-send');
  await phone.getButton('Edit').click();
  await captureScreen(phone, 'vibe-action-edit-message');
  await phone.getButton('Close').click();

  await blocker.put(`/users/${user.id}/block`);
  await phone.getButton('Confirm').click();
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'vibe-action-partly-failed');
});

test('image card', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await askVibeOnPhone(phone, 'Draw a moonrise over the Western Ghats');
  backend.fakes.state.faults = { images: 'unavailable' };
  await phone.getButton('Confirm').click();
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'vibe-action-failed');

  backend.fakes.state.faults = {};
  await phone.page.route(/\/confirm$/, async (route) => {
    await captureScreen(phone, 'vibe-action-executing');
    await route.continue();
  });
  await phone.getButton('Retry').click();
  await expect(phone.getText('Image created')).toBeVisible({ timeout: 60_000 });
  await captureScreen(phone, 'vibe-action-image');
});
