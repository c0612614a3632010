import type { SignInResponse } from '@saanjh/contracts/account/auth';
import { displayNameSchema, handleSchema } from '@saanjh/contracts/account/users';
import { timeZoneSchema } from '@saanjh/contracts/common';
import { z } from 'zod';
import type { Context } from '../src/context';
import { findUserIdByHandle } from '../src/services/account/account.repository';
import { findOrCreateAccount, updateAccount } from '../src/services/account/account.service';
import { createSession } from '../src/services/auth/session.service';
import { TEST_PROVIDER } from './fakes/startFakes';

export const testLoginSchema = z.object({
  handle: handleSchema,
  displayName: displayNameSchema.optional(),
  timeZone: timeZoneSchema.optional(),
});
export type TestLogin = z.infer<typeof testLoginSchema>;

async function createTestAccount(
  context: Context,
  { handle, displayName = handle }: TestLogin,
): Promise<string> {
  const account = await findOrCreateAccount(context, TEST_PROVIDER.id, {
    subject: handle,
    name: displayName,
  });
  await updateAccount(context, account.id, { handle });
  return account.id;
}

/** Signs in as `login.handle`, first creating a set-up account when the handle is new. */
export async function signInTestLogin(context: Context, login: TestLogin): Promise<SignInResponse> {
  const userId =
    (await findUserIdByHandle(context.db, login.handle)) ?? (await createTestAccount(context, login));
  if (login.timeZone) await updateAccount(context, userId, { timeZone: login.timeZone });
  return { ...(await createSession(context, userId)), userId, isNew: false };
}
