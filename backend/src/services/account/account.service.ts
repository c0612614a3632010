import { randomUUID } from 'node:crypto';
import { MAX_DISPLAY_NAME_LENGTH, type Account, type AccountUpdate } from '@saanjh/contracts/account/users';
import { truncateGraphemes } from '@saanjh/contracts/text';
import type { Context } from '../../context';
import { isUniqueViolation } from '../../db/databaseErrors';
import { ConflictError, NotFoundError } from '../../errors';
import type { Identity } from '../../integrations/identityVerifier';
import { getLock } from '../lock/lock.service';
import { indexPerson } from '../search/search.service';
import { createUserSummary } from '../users/userSummaries';
import * as accountRepository from './account.repository';

async function createAccountResponse(context: Context, user: accountRepository.UserRow): Promise<Account> {
  const { handle, bio, appLanguage, vibeLanguage, themeId, memoryEnabled, timeZone } = user;
  return {
    ...createUserSummary(context, user),
    handle,
    bio,
    appLanguage,
    vibeLanguage,
    themeId,
    memoryEnabled,
    timeZone,
    lock: await getLock(context, user.id),
    createdAt: user.createdAt.toISOString(),
  };
}

export async function findOrCreateAccount(
  context: Context,
  providerId: string,
  identity: Identity,
): Promise<Account> {
  const storedUser = await context.db.transaction().execute(async (transaction) => {
    const newUserId = randomUUID();
    const user = await accountRepository.upsertUser(transaction, {
      id: newUserId,
      providerId,
      providerSubject: identity.subject,
      displayName: truncateGraphemes(identity.name.trim(), MAX_DISPLAY_NAME_LENGTH),
      createdAt: context.clock.getCurrentTime(),
    });
    if (user.id === newUserId) await context.keyStore.createDataKey(transaction, newUserId);
    return user;
  });
  return createAccountResponse(context, storedUser);
}

export async function getAccount(context: Context, userId: string): Promise<Account> {
  const user = await accountRepository.findUser(context.db, userId);
  if (!user) throw new NotFoundError('user', userId);
  return createAccountResponse(context, user);
}

export async function updateAccount(
  context: Context,
  userId: string,
  update: AccountUpdate,
): Promise<Account> {
  const updatedUser = await context.db.transaction().execute(async (transaction) => {
    const user = await accountRepository.updateUser(transaction, userId, update).catch((error: unknown) => {
      throw isUniqueViolation(error)
        ? new ConflictError('handle_taken', `handle ${update.handle} belongs to another user`)
        : error;
    });
    if (!user) throw new NotFoundError('user', userId);
    if (update.handle || update.displayName) await indexPerson(transaction, user);
    return user;
  });
  return createAccountResponse(context, updatedUser);
}

export async function isHandleAvailable(context: Context, userId: string, handle: string): Promise<boolean> {
  const ownerId = await accountRepository.findUserIdByHandle(context.db, handle);
  return ownerId === undefined || ownerId === userId;
}
