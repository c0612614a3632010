import { failRequests, stallRequests } from '../support/apiFaults';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  addCharacter,
  openImageSheet,
  pickPhotoToEdit,
  REFUSED_PROMPT,
  requestImage,
} from '../support/studio';

const SLOW_TOKEN_DELAY_MS = 250;

test('image sheet', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'meera' }));
  await openImageSheet(phone);
  await captureScreen(phone, 'studio-image-empty');

  await requestImage(phone, REFUSED_PROMPT);
  await expect(phone.getText("Can't create that")).toBeVisible();
  await captureScreen(phone, 'studio-image-refused');

  await requestImage(phone, 'Moonrise over the Western Ghats');
  await expect(phone.getButton('Use')).toBeVisible();
  await captureScreen(phone, 'studio-image-result', { isMainScreen: true });

  await stallRequests(phone.page, /^\/images\//);
  await phone.getButton('Regenerate').click();
  await captureScreen(phone, 'studio-image-progress');
});

test('photo editing', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'meera' }));
  await phone.openTab('Vibe');
  await phone.getButton('AI image').click();
  await phone.page.getByRole('tab', { name: 'Edit a photo' }).click();
  await captureScreen(phone, 'studio-image-edit-empty');

  await pickPhotoToEdit(phone, 'Make it a monsoon evening');
  backend.fakes.state.faults.images = 'unavailable';
  await phone.getButton('Edit with AI').click();
  await expect(phone.getText('Images can’t be made')).toBeVisible();
  await captureScreen(phone, 'studio-image-edit-error');

  await phone.setDevice({ isOnline: false });
  await captureScreen(phone, 'studio-image-offline');
});

test('writing a story', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await phone.navigateTo('StoryStudio');
  await addCharacter(phone, 'A young crow');
  await addCharacter(phone, 'A tortoise');
  await captureScreen(phone, 'studio-story-form', { isMainScreen: true });

  await phone.getButton(/^Story language/).click();
  await captureScreen(phone, 'studio-story-language');

  await phone.page.getByRole('radio', { name: 'English' }).click();
  await phone.getButton('Write the story').click();
  await expect(phone.getButton('Save')).toBeVisible();
  await captureScreen(phone, 'studio-story', { isMainScreen: true });

  await phone.getButton('Back').click();
  await captureScreen(phone, 'studio-story-discard');

  await phone.getButton('Cancel').click();
  await phone.getButton('Save').click();
  await expect(phone.getButton('Your library')).toBeVisible();
  await captureScreen(phone, 'studio-story-saved');
});

test('story failures', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await phone.navigateTo('StoryStudio');
  await phone.page.getByRole('radio', { name: 'Your own theme' }).click();
  await phone.setDevice({ isOnline: false });
  await captureScreen(phone, 'studio-story-form-offline');

  await phone.setDevice({ isOnline: true });
  await phone.page.getByPlaceholder('What is the story about?').fill(REFUSED_PROMPT);
  await phone.getButton('Write the story').click();
  await expect(phone.getButton('Change the idea')).toBeVisible();
  await captureScreen(phone, 'studio-story-refused');

  await phone.getButton('Change the idea').click();
  await phone.page.getByPlaceholder('What is the story about?').fill('A lamp that would not go out');
  backend.fakes.state.faults.model = 'unavailable';
  await phone.getButton('Write the story').click();
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'studio-story-error');

  backend.fakes.state.faults = {};
  backend.fakes.state.tokenDelayMs = SLOW_TOKEN_DELAY_MS;
  await phone.getButton('Retry').click();
  await expect(phone.getText('Long ago')).toBeVisible();
  await captureScreen(phone, 'studio-story-writing');

  await phone.setDevice({ isOnline: false });
  await captureScreen(phone, 'studio-story-interrupted');
});

test('story library', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'meera' }));
  await phone.navigateTo('StoryLibrary');
  const storyCard = phone.getButton(/^(Ramayana|Panchatantra|Mahabharata|Jataka|Sangam|Sufi|Folk)/).first();
  await expect(storyCard).toBeVisible();
  await captureScreen(phone, 'studio-library');

  await storyCard.click();
  await captureScreen(phone, 'studio-library-story');
});

test('story library without stories', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await failRequests(phone.page, /^\/stories/);
  await phone.navigateTo('StoryLibrary');
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'studio-library-error');

  await stallRequests(phone.page, /^\/stories/);
  await phone.getButton('Retry').click();
  await captureScreen(phone, 'studio-library-loading');

  await phone.page.unrouteAll();
  await phone.launchApp();
  await phone.navigateTo('StoryLibrary');
  await expect(phone.getText('No stories yet')).toBeVisible();
  await captureScreen(phone, 'studio-library-empty');
});
