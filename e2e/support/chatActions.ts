import { expect, type Locator } from '@playwright/test';
import type { Phone } from './phone';

export function getMessageInput({ page }: Phone): Locator {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export function getTextBubbles({ page }: Phone): Locator {
  return page.getByRole('article');
}

export async function openRoom(phone: Phone, conversationId: string): Promise<Phone> {
  await phone.navigateTo('ChatRoom', { conversationId });
  await expect(getMessageInput(phone)).toBeVisible();
  return phone;
}

export async function sendText(phone: Phone, text: string): Promise<void> {
  await getMessageInput(phone).fill(text);
  await phone.getButton('Send').click();
}

export function openMessageMenu(phone: Phone, text: string): Promise<void> {
  return getTextBubbles(phone).filter({ hasText: text }).click({ delay: 900 });
}

/** Resolves once the active recording is long enough to be kept. */
export function waitForRecording({ page }: Phone): Promise<void> {
  return expect(page.getByRole('timer')).toHaveText(/[1-9]/);
}
