import { randomUUID } from 'node:crypto';
import { MAX_POST_LENGTH } from '@saanjh/contracts/posts/posts';
import type { Story } from '@saanjh/contracts/studio/stories';
import type { TestUser } from '../../backend/dev/testing/testUser';
import { consumeAiQuota } from '../../backend/src/services/aiQuota/aiQuota.service';
import { stallRequests } from '../support/apiFaults';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import {
  addCharacter,
  openImageSheet,
  pickPhotoToEdit,
  REFUSED_PROMPT,
  requestImage,
} from '../support/studio';

const LONG_STORY = `# The Long Road\n\n${'The tortoise took one more step. '.repeat(100)}\n\nThe end.`;

async function writeStory(phone: Phone): Promise<void> {
  await phone.navigateTo('StoryStudio');
  await phone.getButton('Write the story').click();
}

async function sendReport(phone: Phone): Promise<void> {
  await phone.page.getByRole('radio', { name: 'Spam' }).click();
  await phone.getButton('Send report').click();
  await expect(phone.getText('Thank you. You’ll see the outcome in Activity.')).toBeVisible();
}

async function fetchStories(user: TestUser): Promise<Story[]> {
  return (await user.get('/stories').expect(200)).body.items;
}

test('an image made in the composer is posted with its label', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await openImageSheet(phone);
  await requestImage(phone, 'A moonrise');

  await phone.getButton('Use').click();
  await phone.getButton('Post').click();

  await expect(phone.getText('Your post is up')).toBeVisible();
  await expect(phone.getText('AI-generated')).toBeVisible();
});

test('a photo edited from Vibe opens in the composer', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await phone.openTab('Vibe');
  await phone.getButton('AI image').click();
  await pickPhotoToEdit(phone, 'Make it night');

  await phone.getButton('Edit with AI').click();
  await phone.getButton('Use').click();

  await expect(phone.getButton('Remove photo 1')).toBeVisible();
});

test('a refused image prompt stays in the field', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await openImageSheet(phone);

  await requestImage(phone, REFUSED_PROMPT);

  await expect(phone.getText("Can't create that; try rephrasing")).toBeVisible();
  await expect(phone.page.getByPlaceholder('Describe the image')).toHaveValue(REFUSED_PROMPT);
});

test('cancelling Regenerate closes the request and keeps the earlier image', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createUser());
  await openImageSheet(phone);
  await requestImage(phone, 'A moonrise');
  await expect(phone.getButton('Use')).toBeVisible();
  await stallRequests(phone.page, /^\/images\//);
  await phone.getButton('Regenerate').click();

  await Promise.all([
    phone.page.waitForEvent('requestfailed', (request) => request.url().endsWith('/images/generate')),
    phone.getButton('Cancel').click(),
  ]);

  await expect(phone.getButton('Use')).toBeVisible();
  await expect(phone.getText('Can’t reach Saanjh')).toHaveCount(0);
});

test('the image sheet explains the hourly limit', async ({ backend, openPhone }) => {
  const user = await backend.createUser();
  const { aiImageRequestsPerHour } = backend.context.settings.rateLimits;
  for (let index = 0; index < aiImageRequestsPerHour; index += 1)
    await consumeAiQuota(backend.context, user.id, 'image');
  const phone = await openPhone(user);
  await openImageSheet(phone);

  await requestImage(phone, 'A moonrise');

  await expect(phone.getText('this hour’s AI limit')).toBeVisible();
});

test('an image can be reported', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await openImageSheet(phone);
  await requestImage(phone, 'A moonrise');

  await phone.getButton('Report').click();

  await sendReport(phone);
});

test('a story is saved with the chosen options, and opens from the library', async ({
  backend,
  openPhone,
}) => {
  const user = await backend.createUser();
  const phone = await openPhone(user);
  await phone.navigateTo('StoryStudio');
  await phone.page.getByRole('radio', { name: 'Sufi' }).click();
  await addCharacter(phone, 'A potter');
  await phone.page.getByPlaceholder('Add a character').fill('A parrot');
  await phone.page.getByRole('radio', { name: 'Playful' }).click();
  await phone.page.getByRole('tab', { name: 'Short' }).click();
  await phone.getButton(/^Story language/).click();
  await phone.page.getByRole('radio', { name: 'Hindi' }).click();

  await phone.getButton('Write the story').click();
  await phone.getButton('Save').click();
  await phone.getButton('Your library').click();
  await phone.getButton(/^Sufi/).click();

  await expect(phone.getText('AI retelling')).toBeVisible();
  const expectedPrompt = {
    tradition: 'sufi',
    characters: ['A potter', 'A parrot'],
    tone: 'playful',
    length: 'short',
    language: 'hi',
  };
  expect(await fetchStories(user)).toMatchObject([{ prompt: expectedPrompt }]);
});

test('Stop keeps the text so far and cancels the model request', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  Object.assign(backend.fakes.state, { nextModelResponse: LONG_STORY, tokenDelayMs: 100 });
  await writeStory(phone);
  await expect(phone.getText('The tortoise took')).toBeVisible();

  await phone.getButton('Stop').click();

  await expect.poll(() => backend.fakes.state.cancelledModelResponseCount).toBe(1);
  await expect(phone.getButton('Save')).toBeVisible();
  await expect(phone.getText('The tortoise took')).toBeVisible();
});

test('Share as post opens the composer with an excerpt that fits', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  backend.fakes.state.nextModelResponse = LONG_STORY;
  await writeStory(phone);

  await phone.getButton('Share as post').click();

  const excerpt = await phone.page.getByPlaceholder('What’s on your mind?').inputValue();
  expect(excerpt).toMatch(/^The Long Road.*step\. …$/s);
  expect(excerpt.length).toBeLessThanOrEqual(MAX_POST_LENGTH);
});

test('leaving an unsaved story asks first', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await writeStory(phone);
  await expect(phone.getButton('Save')).toBeVisible();

  await phone.getButton('Back').click();
  await phone.getButton('Discard').click();

  await expect(phone.getButton('Write the story')).toBeVisible();
});

test('an unsaved story can be reported', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await writeStory(phone);

  await phone.getButton('More options').click();
  await phone.selectMenuItem('Report');

  await sendReport(phone);
});

test('a deleted story leaves the library', async ({ backend, openPhone }) => {
  const user = await backend.createUser();
  await user.put(`/stories/${randomUUID()}`, { prompt: { tradition: 'folk' }, text: LONG_STORY }).expect(200);
  const phone = await openPhone(user);
  await phone.navigateTo('StoryLibrary');
  await phone.getButton(/The Long Road/).click();

  await phone.getButton('More options').click();
  await phone.selectMenuItem('Delete');
  await phone.getButton('Delete').click();

  await expect(phone.getText('No stories yet')).toBeVisible();
});
