import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openVoiceMode, speakToVibe, waitUntilListening } from '../support/vibe';

test('voice conversation', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  await openVoiceMode(phone);
  await waitUntilListening(phone, 'en');
  await captureScreen(phone, 'vibe-voice-listening');

  backend.fakes.state.faults = { model: 'hang' };
  await speakToVibe(phone, 'en', 'अच्छा, और कल सुबह दौड़ने से पहले क्या खाऊँ?');
  await captureScreen(phone, 'vibe-voice-thinking', { isMainScreen: true });

  await phone.getButton('Interrupt').click();
  backend.fakes.state.faults = {};
  await speakToVibe(phone, 'hi', 'How can I sleep better?');
  await expect(phone.getText('Speaking')).toBeVisible();
  await captureScreen(phone, 'vibe-voice-speaking');

  await speakToVibe(phone, 'en', 'Post that I finished a marathon');
  await waitUntilListening(phone, 'en');
  await captureScreen(phone, 'vibe-voice-action-card');
});

test('voice limits', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ displayName: 'Nila Thomas' }), {
    device: { permissions: { speech: 'denied' }, languagesWithoutSpeech: ['ta'] },
  });
  await openVoiceMode(phone);
  await expect(phone.getButton('Open Settings')).toBeVisible();
  await captureScreen(phone, 'vibe-voice-microphone-denied');

  await phone.getButton('Cancel').click();
  await phone.setDevice({ permissions: {} });
  await openVoiceMode(phone);
  await speakToVibe(phone, 'en', 'பொங்கல் எப்போது?');
  await expect(phone.getText('can’t understand spoken')).toBeVisible();
  await captureScreen(phone, 'vibe-voice-language-unsupported');

  await phone.getButton(/^Language/).click();
  await captureScreen(phone, 'vibe-voice-languages');
});
