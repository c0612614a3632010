import type { PushKind } from '@saanjh/contracts/push';
import { sql } from 'kysely';
import { matchAnyId } from '../../db/idList';
import type { Database, Tables } from '../../db/schema';
import type { PushDevice } from './pushService';

export async function upsertDevice(db: Database, device: Tables['devices']): Promise<void> {
  await db
    .insertInto('devices')
    .values(device)
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet({ token: device.token }))
    .execute();
}

export async function listSubscribedDevices(
  db: Database,
  userIds: string[],
  kind: PushKind,
): Promise<PushDevice[]> {
  const { rows } = await sql<PushDevice>`
    select user_id, token from devices join users on users.id = user_id
    where user_id = ${matchAnyId(userIds)} and ${kind} <> all(disabled_push_kinds)`.execute(db);
  return rows;
}

export async function getDisabledKinds(db: Database, userId: string): Promise<PushKind[]> {
  const user = await db
    .selectFrom('users')
    .select('disabledPushKinds')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return user.disabledPushKinds;
}

export async function setDisabledKinds(
  db: Database,
  userId: string,
  disabledPushKinds: PushKind[],
): Promise<void> {
  await db.updateTable('users').set({ disabledPushKinds }).where('id', '=', userId).execute();
}
