import { authProviderSchema } from '@saanjh/contracts/account/auth';
import { idSchema } from '@saanjh/contracts/common';
import { z } from 'zod';
import type { Settings } from '../context';
import { KEY_LENGTH_BYTES } from '../encryption/envelope';
import { StartupError } from './startupError';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const countSchema = z.coerce.number().int().min(0);

const masterKeySchema = z
  .base64()
  .transform((value) => Buffer.from(value, 'base64'))
  .refine((key) => key.length === KEY_LENGTH_BYTES, `must be ${KEY_LENGTH_BYTES} bytes in base64`);

const jsonSchema = z.string().transform((value, context): unknown => {
  try {
    return JSON.parse(value);
  } catch {
    context.addIssue('must be valid JSON');
    return z.NEVER;
  }
});

const commaListSchema = z.string().transform((value) => value.split(',').map((item) => item.trim()));

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  API_PORT: countSchema.default(4000),
  PUBLIC_URL: httpUrlSchema,
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  TOKEN_SECRET: z.string().min(32),
  MASTER_KEY: masterKeySchema,
  SECONDARY_MASTER_KEY: masterKeySchema.optional(),
  OIDC_PROVIDERS: jsonSchema.pipe(z.array(authProviderSchema).min(1)),
  SUPPORT_EMAIL: z.email(),
  STAFF_USER_IDS: commaListSchema.pipe(z.array(idSchema)).default([]),
  TRUSTED_PROXY_COUNT: countSchema.default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),

  MODEL_URL: httpUrlSchema,
  MODEL_NAME: z.string(),
  MODEL_API_KEY: z.string().optional(),
  MODEL_CONTEXT_TOKENS: countSchema.min(4096).default(8192),
  MODEL_IDLE_TIMEOUT_MS: countSchema.min(1).default(60_000),
  MODEL_REASONING_EFFORT: z.enum(['none', 'low', 'medium', 'high']).optional(),
  IMAGES_URL: httpUrlSchema,
  IMAGES_MODEL_NAME: z.string().optional(),
  IMAGES_API_KEY: z.string().optional(),
  TRANSCRIPTION_URL: httpUrlSchema.optional(),
  TRANSCRIPTION_MODEL_NAME: z.string().default('whisper-1'),
  TRANSCRIPTION_API_KEY: z.string().optional(),
  SEARCH_URL: httpUrlSchema,
  SEARCH_TIMEOUT_MS: countSchema.min(1).default(8000),
  PAGE_TIMEOUT_MS: countSchema.min(1).default(6000),

  /** `file:///directory` or `s3://bucket`. */
  STORAGE_URL: z.url({ protocol: /^(file|s3)$/ }),
  S3_ENDPOINT: httpUrlSchema.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),

  REQUESTS_PER_MINUTE: countSchema.default(6000),
  ANONYMOUS_REQUESTS_PER_MINUTE: countSchema.default(600),
  AI_TEXT_REQUESTS_PER_HOUR: countSchema.default(600),
  AI_IMAGE_REQUESTS_PER_HOUR: countSchema.default(60),
});
export type Environment = z.infer<typeof environmentSchema>;

/** Validates `variables`, and names every missing or invalid one in a single error. An empty value is unset. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const setVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = environmentSchema.safeParse(setVariables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) =>
    String(path[0]) in setVariables ? `${path.join('.')}: ${message}` : `${path.join('.')} is not set`,
  );
  throw new StartupError(`Invalid configuration:\n  ${problems.join('\n  ')}`);
}

export function createSettings(environment: Environment): Settings {
  const { MASTER_KEY, SECONDARY_MASTER_KEY } = environment;
  return {
    host: environment.HOST,
    port: environment.API_PORT,
    publicUrl: environment.PUBLIC_URL,
    databaseUrl: environment.DATABASE_URL,
    tokenSecret: environment.TOKEN_SECRET,
    masterKeys: SECONDARY_MASTER_KEY ? [MASTER_KEY, SECONDARY_MASTER_KEY] : [MASTER_KEY],
    authProviders: environment.OIDC_PROVIDERS,
    supportEmail: environment.SUPPORT_EMAIL,
    staffUserIds: environment.STAFF_USER_IDS,
    allowedOrigins: [],
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    rateLimits: {
      requestsPerMinute: environment.REQUESTS_PER_MINUTE,
      anonymousRequestsPerMinute: environment.ANONYMOUS_REQUESTS_PER_MINUTE,
      aiTextRequestsPerHour: environment.AI_TEXT_REQUESTS_PER_HOUR,
      aiImageRequestsPerHour: environment.AI_IMAGE_REQUESTS_PER_HOUR,
    },
  };
}
