import type { Page } from '@playwright/test';

/** Answers API requests whose path matches `pathPattern` with 503, until `page.unrouteAll()`. */
export async function failRequests(page: Page, pathPattern: RegExp): Promise<void> {
  await page.route(
    (url) => pathPattern.test(url.pathname),
    (route) =>
      route.fulfill({
        status: 503,
        json: { error: { code: 'service_unavailable', message: 'injected fault' } },
      }),
  );
}

/** Leaves API requests whose path matches `pathPattern` unanswered, which holds a screen in its loading state. */
export async function stallRequests(page: Page, pathPattern: RegExp): Promise<void> {
  await page.route(
    (url) => pathPattern.test(url.pathname),
    () => undefined,
  );
}
