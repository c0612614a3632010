import { expect, test as baseTest } from '@playwright/test';
import { seedIfEmpty } from '../../backend/dev/seed/seed';
import { startTemporaryBackend, type TemporaryBackend } from '../../backend/dev/testing/temporaryBackend';
import type { TestUser } from '../../backend/dev/testing/testUser';
import { createPhone, type Phone, type PhoneOptions } from './phone';

export { expect };

interface TestFixtures {
  /** Deletes the members of earlier tests, whom a search by name would otherwise find. */
  deleteEarlierData: undefined;
  /** Launches the app as `user`, or signed out. A console error on any phone fails the test. */
  openPhone(user: TestUser | null, options?: PhoneOptions): Promise<Phone>;
}

/** Each worker has a backend and a database of its own, which hold the seed data in the screenshots project. */
export const test = baseTest.extend<TestFixtures, { backend: TemporaryBackend }>({
  backend: [
    // Playwright requires a destructuring pattern as the first parameter.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide, { project }) => {
      const backend = await startTemporaryBackend({
        prepareData: project.name === 'screenshots' ? seedIfEmpty : undefined,
      });
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  deleteEarlierData: [
    async ({ backend }, provide, { project }) => {
      if (project.name === 'tests')
        await backend.context.pool.query('delete from communities; delete from users');
      await provide(undefined);
    },
    { auto: true },
  ],

  async openPhone({ browser, backend }, provide) {
    const phones: Phone[] = [];
    backend.resetFakes();
    await provide(async (user, options = {}) => {
      const phone = await createPhone(browser, backend.apiUrl, user, options);
      phones.push(phone);
      await phone.launchApp();
      return phone;
    });
    for (const phone of phones) await phone.page.context().close();
    expect(phones.flatMap((phone) => phone.consoleErrors)).toEqual([]);
  },
});
