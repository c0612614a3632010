import type { ThemePreference } from '@saanjh/contracts/account/users';
import type { LanguageCode } from '@saanjh/contracts/languages';
import type { PushKind } from '@saanjh/contracts/push';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: string;
    providerId: string;
    providerSubject: string;
    handle: string | null;
    displayName: string;
    bio: Generated<string>;
    avatarKey: string | null;
    appLanguage: Generated<LanguageCode>;
    vibeLanguage: LanguageCode | null;
    themeId: Generated<ThemePreference>;
    memoryEnabled: Generated<boolean>;
    timeZone: Generated<string>;
    disabledPushKinds: Generated<PushKind[]>;
    createdAt: Date;
  };
  userKeys: { userId: string; masterKeyId: string; wrappedKey: Buffer };
  sessions: { id: string; userId: string; expiresAt: Date };
  refreshTokens: {
    tokenHash: Buffer;
    sessionId: string;
    parentHash: Buffer | null;
    supersededAt: Date | null;
  };
  appLocks: {
    userId: string;
    pinId: string;
    encryptedPinHash: Buffer;
    failedAttemptCount: number;
    retryAt: Date | null;
    resetAt: Date | null;
  };
  accountDeletions: { userId: string; uploadsExpireAt: Date };
  devices: { sessionId: string; userId: string; token: string };
}
