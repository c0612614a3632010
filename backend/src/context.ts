import type { AuthProvider } from '@saanjh/contracts/account/auth';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Database } from './db/schema';
import type { KeyStore } from './encryption/keyStore';
import type { Integrations } from './integrations/integrations';
import type { EventBus } from './realtime/eventBus';
import type { AccessTokenCodec } from './services/auth/accessToken';
import type { PushService } from './services/push/pushService';
import type { BackgroundTasks } from './jobs/backgroundTasks';

/** The source of time for stored timestamps and due times. Tokens and signed URLs use real time instead. */
export interface Clock {
  getCurrentTime(): Date;
}

export interface RateLimits {
  requestsPerMinute: number;
  anonymousRequestsPerMinute: number;
  aiTextRequestsPerHour: number;
  aiImageRequestsPerHour: number;
}

export interface Settings {
  host: string;
  port: number;
  /** The address at which phones reach the API. */
  publicUrl: string;
  databaseUrl: string;
  tokenSecret: string;
  /** The first key wraps new data keys; the others only unwrap, during a rotation. */
  masterKeys: [Buffer, ...Buffer[]];
  authProviders: AuthProvider[];
  supportEmail: string;
  staffUserIds: string[];
  /** Browser origins that may call the API. The phone app needs none. */
  allowedOrigins: (string | RegExp)[];
  trustedProxyCount: number;
  rateLimits: RateLimits;
}

/** Everything that differs between production and development. */
export interface BackendDependencies {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  integrations: Integrations;
}

/** The first argument of every service function. */
export interface Context extends BackendDependencies {
  db: Database;
  pool: Pool;
  accessTokens: AccessTokenCodec;
  keyStore: KeyStore;
  eventBus: EventBus;
  pushService: PushService;
  backgroundTasks: BackgroundTasks;
}
