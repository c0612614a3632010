import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../context';
import { getUserKeyPrefix } from '../../integrations/storage/objectStore';
import type { FeatureModule } from '../../modules/featureModule';
import { sendToUsers } from '../../realtime/userEvents';
import { deleteAiQuotasOfUser } from '../aiQuota/aiQuota.service';
import { endAllSessions } from '../auth/session.service';
import { assertCurrentPin } from '../lock/lock.service';
import { getUploadExpiryTime } from '../media/upload.service';
import * as accountRepository from './account.repository';
import * as deletionRepository from './deletion.repository';

// A large account takes longer than the app's request timeout, so the rest continues after the response.
const MAX_RESPONSE_DELAY_MS = 8000;

/** Every step is idempotent. After a failure the row of `deletion` stays, and the scheduled job starts over. */
async function attemptDeletion(
  context: Context,
  modules: FeatureModule[],
  deletion: deletionRepository.DeletionRow,
): Promise<void> {
  const { userId, uploadsExpireAt } = deletion;
  const { storage } = context.integrations;
  const haveUploadsExpired = uploadsExpireAt <= context.clock.getCurrentTime();
  try {
    sendToUsers(context.eventBus, [userId], { type: 'account.deleted' });
    await endAllSessions(context, userId);
    for (const module of modules) await module.prepareAccountDeletion?.(context, userId);
    await deletionRepository.deleteCountedRows(context.db, userId);
    await accountRepository.deleteUser(context.db, userId);
    context.keyStore.evictCipher(userId);
    await deleteAiQuotasOfUser(context, userId);
    await storage.deleteObjects(await storage.listKeys(getUserKeyPrefix(userId)));
    if (haveUploadsExpired) await deletionRepository.removeDeletion(context.db, userId);
  } catch (error) {
    context.logger.error({ err: error }, 'Account deletion failed, and will be retried');
  }
}

export async function deleteAccount(
  context: Context,
  modules: FeatureModule[],
  { userId, currentPin }: { userId: string; currentPin?: string },
): Promise<void> {
  await assertCurrentPin(context, userId, currentPin);
  const deletion = { userId, uploadsExpireAt: await getUploadExpiryTime(context, userId) };
  await context.db.transaction().execute(async (transaction) => {
    await deletionRepository.insertDeletion(transaction, deletion);
    // From here on, signing in with the same identity creates a new account.
    await accountRepository.updateUser(transaction, userId, { providerSubject: `deleted:${userId}` });
  });
  const attempt = attemptDeletion(context, modules, deletion);
  context.backgroundTasks.startTask('delete_account', () => attempt);
  await Promise.race([attempt, sleep(MAX_RESPONSE_DELAY_MS, undefined, { ref: false })]);
}

export async function resumeAccountDeletions(context: Context, modules: FeatureModule[]): Promise<void> {
  for (const deletion of await deletionRepository.listDeletions(context.db))
    await attemptDeletion(context, modules, deletion);
}
