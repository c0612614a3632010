import type { PushKind } from '@saanjh/contracts/push';
import type { Pool } from 'pg';
import type { Database, Tables } from '../../db/schema';
import type { PushDevice } from './pushService';

export async function upsertDevice(db: Database, device: Tables['devices']): Promise<void> {
  await db
    .insertInto('devices')
    .values(device)
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet({ token: device.token }))
    .execute();
}

/**
 * A prepared statement, because it runs for every chat message. The subquery hides the length of `userIds` from the
 * planner, which would otherwise plan the statement again on each call.
 */
export async function listSubscribedDevices(
  pool: Pool,
  userIds: string[],
  kind: PushKind,
): Promise<PushDevice[]> {
  const { rows } = await pool.query<PushDevice>({
    name: 'list_subscribed_devices',
    text: `select user_id as "userId", token from devices join users on users.id = user_id
           where user_id = any((select $1::uuid[])::uuid[]) and $2 <> all(disabled_push_kinds)`,
    values: [userIds, kind],
  });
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
