import { z } from 'zod';

export const JOURNAL_SERVER_EVENTS = [z.object({ type: z.literal('journal.changed') })] as const;
