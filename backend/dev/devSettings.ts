import { z } from 'zod';

const portSchema = z.coerce.number().int().min(0).max(65_535);

const devSettingsSchema = z.object({
  DATABASE_URL: z.url().default('postgres://postgres:postgres@localhost:5432/saanjh'),
  API_PORT: portSchema.default(4000),
  DEV_CONTROL_PORT: portSchema.default(4001),
  PREVIEW_PORT: portSchema.default(5173),
  /** An address of this machine that a phone can reach. Every development server binds to it. */
  DEV_PUBLIC_HOST: z.string().default('127.0.0.1'),
});

export const DEV_SETTINGS = devSettingsSchema.parse(process.env);
