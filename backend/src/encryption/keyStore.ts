import { randomBytes } from 'node:crypto';
import { MINUTE_MS } from '@saanjh/contracts/durations';
import { LRUCache } from 'lru-cache';
import { StartupError } from '../config/startupError';
import type { Database, Tables } from '../db/schema';
import { NotFoundError } from '../errors';
import { decryptEnvelope, deriveKey, encryptEnvelope, KEY_LENGTH_BYTES } from './envelope';
import { createUserCipher, type UserCipher } from './userCipher';

const MAX_CACHED_KEY_COUNT = 10_000;
const KEY_CACHE_TTL_MS = 5 * MINUTE_MS;
const ROTATION_BATCH_SIZE = 500;

type MasterKeys = [Buffer, ...Buffer[]];
type UserKeyRow = Tables['userKeys'];

export interface KeyStore {
  createDataKey(transaction: Database, userId: string): Promise<void>;
  /** Call this before opening a transaction: on a cache miss it takes a pool connection of its own. */
  getCipher(userId: string): Promise<UserCipher>;
  /** Removes the key from this process's cache. In other processes it expires. */
  evictCipher(userId: string): void;
}

function getMasterKeyId(masterKey: Buffer): string {
  return deriveKey(masterKey, 'master-key-id').toString('hex', 0, 8);
}

function wrapDataKey([masterKey]: MasterKeys, userId: string, dataKey: Buffer): UserKeyRow {
  return {
    userId,
    masterKeyId: getMasterKeyId(masterKey),
    wrappedKey: encryptEnvelope(masterKey, userId, dataKey),
  };
}

function unwrapDataKey(masterKeys: MasterKeys, row: UserKeyRow): Buffer {
  const masterKey = masterKeys.find((key) => getMasterKeyId(key) === row.masterKeyId);
  if (!masterKey) throw new Error(`master key ${row.masterKeyId} is not configured`);
  return decryptEnvelope(masterKey, row.userId, row.wrappedKey);
}

export function createKeyStore(db: Database, masterKeys: MasterKeys): KeyStore {
  const ciphers = new LRUCache<string, UserCipher>({
    max: MAX_CACHED_KEY_COUNT,
    ttl: KEY_CACHE_TTL_MS,
    async fetchMethod(userId) {
      const row = await db.selectFrom('userKeys').selectAll().where('userId', '=', userId).executeTakeFirst();
      if (!row) throw new NotFoundError('data key of user', userId);
      return createUserCipher(userId, unwrapDataKey(masterKeys, row));
    },
  });

  return {
    async createDataKey(transaction, userId) {
      const row = wrapDataKey(masterKeys, userId, randomBytes(KEY_LENGTH_BYTES));
      await transaction.insertInto('userKeys').values(row).execute();
    },
    getCipher: (userId) => ciphers.forceFetch(userId),
    evictCipher: (userId) => ciphers.delete(userId),
  };
}

export async function assertMasterKeysMatch(db: Database, masterKeys: MasterKeys): Promise<void> {
  const unreadableRow = await db
    .selectFrom('userKeys')
    .select('masterKeyId')
    .where('masterKeyId', 'not in', masterKeys.map(getMasterKeyId))
    .limit(1)
    .executeTakeFirst();
  if (unreadableRow) {
    throw new StartupError(
      `The database holds data keys wrapped by master key ${unreadableRow.masterKeyId}, which is neither MASTER_KEY nor SECONDARY_MASTER_KEY.`,
    );
  }
}

/** Wraps every data key with the first of `masterKeys`, and returns how many changed. Safe to interrupt. */
export async function rewrapDataKeys(db: Database, masterKeys: MasterKeys): Promise<number> {
  const outdatedRows = db
    .selectFrom('userKeys')
    .selectAll()
    .where('masterKeyId', '!=', getMasterKeyId(masterKeys[0]))
    .limit(ROTATION_BATCH_SIZE);

  let rowCount = 0;
  for (let rows = await outdatedRows.execute(); rows.length > 0; rows = await outdatedRows.execute()) {
    for (const row of rows) {
      const rewrappedRow = wrapDataKey(masterKeys, row.userId, unwrapDataKey(masterKeys, row));
      await db.updateTable('userKeys').set(rewrappedRow).where('userId', '=', row.userId).execute();
    }
    rowCount += rows.length;
  }
  return rowCount;
}
