import { z } from 'zod';
import { createPageSchema, idSchema, timestampSchema } from '../common';

export const memorySchema = z.object({ id: idSchema, text: z.string(), createdAt: timestampSchema });
export type Memory = z.infer<typeof memorySchema>;

export const memoryPageSchema = createPageSchema(memorySchema);
