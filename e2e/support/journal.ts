import type { Locator } from '@playwright/test';
import type { TemporaryBackend } from '../../backend/dev/testing/temporaryBackend';
import type { TestUser } from '../../backend/dev/testing/testUser';
import type { Phone } from './phone';

/** A new member who has already seen the sheet about what the AI reads. */
export async function createJournalUser(backend: TemporaryBackend): Promise<TestUser> {
  const user = await backend.createUser({ displayName: 'Nila Thomas' });
  await user.patch('/journal/settings', { hasSeenAiNotice: true });
  return user;
}

export async function openCheckIn(phone: Phone): Promise<void> {
  await phone.openTab('Chronicle');
  await phone.getButton(/^(Begin writing|(Start|Continue) today’s check-in)$/).click();
}

export function getCheckInInput(phone: Phone): Locator {
  return phone.page.getByPlaceholder(/Write here|Keep writing/);
}

export async function sendCheckInMessage(phone: Phone, text: string): Promise<void> {
  await getCheckInInput(phone).fill(text);
  await phone.getButton('Send').click();
}

/** One element for each companion reply on the screen. */
export function getReplies(phone: Phone): Locator {
  return phone.getText('AI can be wrong');
}

export async function selectMessageOption(phone: Phone, name: 'Edit' | 'Delete'): Promise<void> {
  await phone
    .getButton(/^Options for the message/)
    .first()
    .click();
  await phone.selectMenuItem(name);
}
