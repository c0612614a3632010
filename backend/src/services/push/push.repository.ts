import type { PushKind } from '@saanjh/contracts/push';
import { sql, type SqlBool } from 'kysely';
import type { Database, Tables } from '../../db/schema';
import type { PushDevice } from './pushService';

export async function upsertDevice(db: Database, device: Tables['devices']): Promise<void> {
  await db
    .insertInto('devices')
    .values(device)
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet({ token: device.token }))
    .execute();
}

export function listSubscribedDevices(
  db: Database,
  userIds: string[],
  kind: PushKind,
): Promise<PushDevice[]> {
  return db
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'devices.userId')
    .select(['userId', 'token'])
    .where('userId', '=', sql<string>`any(${userIds}::uuid[])`)
    .where(sql<SqlBool>`${kind} <> all(users.disabled_push_kinds)`)
    .execute();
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
