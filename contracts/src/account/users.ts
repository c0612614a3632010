import { z } from 'zod';
import { idSchema, timestampSchema, timeZoneSchema } from '../common';
import { languageCodeSchema } from '../languages';
import { createTextSchema } from '../text';
import { appLockSchema } from './lock';

export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 20;
export const MAX_DISPLAY_NAME_LENGTH = 50;
export const MAX_BIO_LENGTH = 160;

// prettier-ignore
export const THEME_IDS = ['dawn', 'dusk', 'marigold', 'monsoon', 'lotus', 'mehndi', 'manuscript', 'peacock', 'indigo'] as const;
export type ThemeId = (typeof THEME_IDS)[number];

/** `system` selects Dawn or Dusk from the phone's colour scheme. */
export const themePreferenceSchema = z.enum(['system', ...THEME_IDS]);
export type ThemePreference = z.infer<typeof themePreferenceSchema>;

export const handleSchema = z
  .string()
  .min(MIN_HANDLE_LENGTH)
  .max(MAX_HANDLE_LENGTH)
  .regex(/^[a-z0-9_]*$/, 'must contain only a-z, 0-9 and _');

export const displayNameSchema = createTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1);
export const bioSchema = createTextSchema(MAX_BIO_LENGTH);

/** What any member may see of another, embedded in posts, messages and lists. */
export const userSummarySchema = z.object({
  id: idSchema,
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type UserSummary = z.infer<typeof userSummarySchema>;

/** The signed-in member's own record. `handle` is null until profile setup. */
export const accountSchema = userSummarySchema.extend({
  handle: z.string().nullable(),
  bio: z.string(),
  appLanguage: languageCodeSchema,
  /** Null replies in the language and script of each message. */
  vibeLanguage: languageCodeSchema.nullable(),
  themeId: themePreferenceSchema,
  memoryEnabled: z.boolean(),
  timeZone: z.string(),
  /** Part of the account, so that the app never shows a screen without knowing whether it is locked. */
  lock: appLockSchema.nullable(),
  createdAt: timestampSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const accountUpdateSchema = z
  .object({
    handle: handleSchema,
    displayName: displayNameSchema,
    bio: bioSchema,
    appLanguage: languageCodeSchema,
    vibeLanguage: languageCodeSchema.nullable(),
    themeId: themePreferenceSchema,
    memoryEnabled: z.boolean(),
    timeZone: timeZoneSchema,
  })
  .partial()
  .refine((update) => Object.keys(update).length > 0, 'must contain at least one field');
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;

export const handleAvailabilitySchema = z.object({ isAvailable: z.boolean() });
export type HandleAvailability = z.infer<typeof handleAvailabilitySchema>;
