import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { openVoiceMode, speakToVibe, waitUntilListening } from '../support/vibe';

async function getSpokenText(phone: Phone, language: string): Promise<string> {
  const { spokenTexts } = await phone.readDevice();
  return spokenTexts.flatMap((spoken) => (spoken.language === language ? spoken.text : [])).join(' ');
}

test('the reply, the voice and the recognizer follow from English to Hindi to Tamil', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createUser());
  await openVoiceMode(phone);

  await speakToVibe(phone, 'en', 'How can I sleep better?');
  await speakToVibe(phone, 'en', 'कल सुबह दौड़ने से पहले क्या खाऊँ?');
  await speakToVibe(phone, 'hi', 'பொங்கல் எப்போது?');
  await waitUntilListening(phone, 'ta');

  expect(await getSpokenText(phone, 'en')).toMatch(/^[\p{Script=Latin}\P{L}]+$/u);
  expect(await getSpokenText(phone, 'hi')).toMatch(/^[\p{Script=Devanagari}\P{L}]+$/u);
  expect(await getSpokenText(phone, 'ta')).toMatch(/^[\p{Script=Tamil}\P{L}]+$/u);
});

test('the phone’s own detection sets the language when transcription fails', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createUser());
  backend.fakes.state.faults = { transcription: 'unavailable' };
  await openVoiceMode(phone);
  await waitUntilListening(phone, 'en');

  await phone.page.evaluate(() => window.preview.speakToRecognizer('नमस्ते', 'hi'));

  await waitUntilListening(phone, 'hi');
});

test('speech starts before the answer ends, and a tap on the sun interrupts it', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createUser());
  Object.assign(backend.fakes.state, {
    nextModelResponse: `Good evening. ${'and '.repeat(300)}`,
    tokenDelayMs: 100,
  });
  await openVoiceMode(phone);
  await speakToVibe(phone, 'en', 'Hello');
  await expect.poll(() => getSpokenText(phone, 'en')).toBe('Good evening.');

  await phone.getButton('Interrupt').click();

  await waitUntilListening(phone, 'en');
  await expect.poll(() => backend.fakes.state.cancelledModelResponseCount).toBe(1);
});

test('the microphone closes when the app goes to the background', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await openVoiceMode(phone);
  await waitUntilListening(phone, 'en');

  await phone.setDevice({ lifecycleState: 'background' });

  await expect.poll(async () => (await phone.readDevice()).listeningLanguage).toBeNull();
});

test('a denied microphone shows the prompt that opens Settings', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser(), {
    device: { permissions: { speech: 'denied' } },
  });
  await openVoiceMode(phone);

  await phone.getButton('Open Settings').click();

  await expect.poll(async () => (await phone.readDevice()).openedUrls).toEqual(['app-settings:']);
});
