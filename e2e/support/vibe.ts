import { expect } from '@playwright/test';
import type { LanguageCode } from '@saanjh/contracts/languages';
import type { TemporaryBackend } from '../../backend/dev/testing/temporaryBackend';
import type { TestUser } from '../../backend/dev/testing/testUser';
import { askVibe } from '../../backend/dev/testing/testVibe';
import type { Phone } from './phone';

export async function createUserWithJournalAccess(backend: TemporaryBackend): Promise<TestUser> {
  const user = await backend.createUser();
  await user.patch('/me', { memoryEnabled: true }).expect(200);
  await user.patch('/journal/settings', { vibeAccessEnabled: true }).expect(200);
  return user;
}

export async function sendToVibe(phone: Phone, text: string): Promise<void> {
  await phone.openTab('Vibe');
  await phone.page.getByRole('textbox', { name: 'Ask Vibe anything' }).fill(text);
  await phone.getButton('Send').click();
}

/** Sends `text`, and waits until the answer has ended. */
export async function askVibeOnPhone(phone: Phone, text: string): Promise<void> {
  await sendToVibe(phone, text);
  await expect(phone.getButton('Voice mode')).toBeVisible({ timeout: 30_000 });
}

export async function askInNewThread(phone: Phone, text: string): Promise<void> {
  await phone.openTab('Vibe');
  await phone.getButton('New conversation').click();
  await askVibeOnPhone(phone, text);
}

/** Opens a thread of `turnCount` questions, "Hello 1" onward, scrolled to its "Show earlier messages" button. */
export async function openLongThread(phone: Phone, user: TestUser, turnCount: number): Promise<void> {
  const { threadId } = await askVibe(user, 'Hello 1');
  for (let turnNumber = 2; turnNumber <= turnCount; turnNumber++)
    await askVibe(user, `Hello ${turnNumber}`, { threadId });
  await phone.openTab('Vibe');
  await phone.getButton('History').click();
  await phone.getButton(/^Hello 1/).click();
  await expect(phone.getText(`Hello ${turnCount}`)).toBeInViewport();
  await phone.getButton('Show earlier messages').scrollIntoViewIfNeeded();
}

export async function openVoiceMode(phone: Phone): Promise<void> {
  await phone.openTab('Vibe');
  await phone.getButton('Voice mode').click();
}

export async function waitUntilListening(phone: Phone, language: LanguageCode): Promise<void> {
  await expect
    .poll(async () => (await phone.readDevice()).listeningLanguage, { timeout: 30_000 })
    .toBe(language);
}

/** Waits until the recognizer listens in `recognizerLanguage`, and then says `transcript`. */
export async function speakToVibe(
  phone: Phone,
  recognizerLanguage: LanguageCode,
  transcript: string,
): Promise<void> {
  await waitUntilListening(phone, recognizerLanguage);
  const questionRequest = phone.page.waitForRequest(/\/vibe\/stream/);
  await phone.page.evaluate((text) => window.preview.speakToRecognizer(text), transcript);
  await questionRequest;
}
