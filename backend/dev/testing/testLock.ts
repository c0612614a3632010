import type { TemporaryBackend } from './temporaryBackend';
import type { TestUser } from './testUser';

export const TEST_PIN = '204817';
export const WRONG_PIN = '999999';
/** The number of wrong PINs after which the first retry delay starts. */
export const UNDELAYED_ATTEMPT_COUNT = 5;

export async function createLockedUser(backend: TemporaryBackend): Promise<TestUser> {
  const user = await backend.createUser();
  await user.put('/lock', { pin: TEST_PIN }).expect(200);
  return user;
}
