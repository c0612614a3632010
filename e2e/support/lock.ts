import { expect, type Locator } from '@playwright/test';
import { UNDELAYED_ATTEMPT_COUNT, WRONG_PIN } from '../../backend/dev/testing/testLock';
import type { Phone } from './phone';

export function getPinPrompt(phone: Phone): Locator {
  return phone.page.getByRole('heading', { name: 'Enter your PIN' });
}

export async function enterPin(phone: Phone, pin: string): Promise<void> {
  for (const digit of pin) await phone.getButton(digit).click();
}

export async function enterWrongPinsUntilDelayed(phone: Phone): Promise<void> {
  for (let attemptCount = 0; attemptCount < UNDELAYED_ATTEMPT_COUNT; attemptCount += 1)
    await enterPin(phone, WRONG_PIN);
  await expect(phone.getText('Too many tries')).toBeVisible();
}
