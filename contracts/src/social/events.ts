import { z } from 'zod';

export const SOCIAL_SERVER_EVENTS = [z.object({ type: z.literal('activity.new') })] as const;
