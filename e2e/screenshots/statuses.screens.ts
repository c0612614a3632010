import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('status viewer', async ({ backend, openPhone }) => {
  const meera = await backend.createUser({ handle: 'meera' });
  const phone = await openPhone(meera);
  // Other scenarios show Meera's rings, which must stay unviewed.
  await phone.page.route('**/statuses/*/view', (route) => route.abort());
  await phone.getButton('New status from Arjun Rao').click();
  await phone.getButton('Pause').click();
  await captureScreen(phone, 'status-viewer-photo', { isMainScreen: true });
  await phone.getButton('Next').click();
  await captureScreen(phone, 'status-viewer-thought');
  await phone.getButton('Close').click();
  await phone.getButton('New status from ثنا').click();
  await phone.getButton('Pause').click();
  await captureScreen(phone, 'status-viewer-quote');

  await phone.navigateTo('Profile', { userId: meera.id });
  await phone.getButton('Highlight: Hampi').click();
  await phone.getButton('Pause').click();
  await captureScreen(phone, 'status-viewer-own-highlight');
  await phone.getButton('In Highlights').click();
  await captureScreen(phone, 'status-highlight-sheet');
  await phone.getButton('Remove from Highlights').click();
  await expect(phone.getText('Delete this status?')).toBeVisible();
  await captureScreen(phone, 'status-delete-confirmation');
});

test('status creator', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ displayName: 'Nila Thomas' }), {
    device: { permissions: { photos: 'denied' } },
  });
  await phone.getButton('New status').click();
  await captureScreen(phone, 'status-creator-empty');

  await phone.page.getByRole('tab', { name: 'Quote' }).click();
  await phone.page.getByLabel('Words that stayed with you').fill('Begin again, as many times as it takes.');
  await phone.page.getByLabel('Who said it?').fill('My grandmother');
  await captureScreen(phone, 'status-creator-quote', { isMainScreen: true });

  await phone.page.getByRole('tab', { name: 'Photo' }).click();
  await captureScreen(phone, 'status-creator-no-photo');
  await phone.getButton('Choose a photo').click();
  await captureScreen(phone, 'status-creator-photos-denied');
  await phone.selectMenuItem('Take a photo');
  await phone.page.getByLabel('Add a caption').fill('The long way home.');
  await phone.page.getByRole('switch').click();
  await phone.page.getByLabel('Title (optional)').fill('Evenings');
  await captureScreen(phone, 'status-creator-photo');

  await phone.setDevice({ isOnline: false });
  await captureScreen(phone, 'status-creator-offline');
  await phone.setDevice({ isOnline: true });
  await phone.getButton('Share').click();
  await phone.getButton('Your status').click();
  await phone.getButton('Pause').click();
  await expect(phone.getText('Status shared')).toBeHidden();
  await captureScreen(phone, 'status-viewer-own');
});
