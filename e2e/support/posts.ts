import type { Locator } from '@playwright/test';
import type { Phone } from './phone';

export function getPostCard(phone: Phone, text: string): Locator {
  return phone.page.getByRole('article').filter({ hasText: text });
}

export function getComposerInput(phone: Phone): Locator {
  return phone.page.getByRole('textbox', { name: /on your mind|Ask a question/ });
}

export async function writePost(phone: Phone, text: string): Promise<void> {
  await phone.getButton('Write a post').click();
  await getComposerInput(phone).fill(text);
}

export async function selectPostMenuItem(phone: Phone, postText: string, name: string): Promise<void> {
  await getPostCard(phone, postText).getByRole('button', { name: 'More options' }).click();
  await phone.selectMenuItem(name);
}

/** Answers `POST /posts` with 400, until `page.unrouteAll()`. */
export async function refuseNewPosts({ page }: Phone): Promise<void> {
  await page.route(
    (url) => url.pathname === '/posts',
    (route) =>
      route.fulfill({ status: 400, json: { error: { code: 'invalid_request', message: 'injected fault' } } }),
  );
}
