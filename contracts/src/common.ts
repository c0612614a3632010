import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

// Lowercased because PostgreSQL returns lowercase UUIDs, and ids are compared and authenticated as strings.
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const timestampSchema = z.iso.datetime({ offset: true });

/** A calendar day as `YYYY-MM-DD`, with no time zone. */
export const localDateSchema = z.iso.date();

// Each check constructs an Intl format, which is slow. Lowercase names keep the set finite.
const validTimeZones = new Set<string>();

function isTimeZone(timeZone: string): boolean {
  if (validTimeZones.has(timeZone.toLowerCase())) return true;
  try {
    new Date(0).toLocaleDateString('en', { timeZone });
    validTimeZones.add(timeZone.toLowerCase());
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .regex(/^[\w/:+-]{1,64}$/)
  .refine(isTimeZone, 'must be an IANA time zone name');

export const pageQuerySchema = z.object({
  cursor: z.string().max(512).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
