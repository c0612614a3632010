import { z } from 'zod';
import { userSummarySchema } from '../account/users';
import { pageQuerySchema } from '../common';
import { createTextSchema } from '../text';

export const MAX_SEARCH_QUERY_LENGTH = 100;

export const searchQuerySchema = pageQuerySchema.extend({ query: createTextSchema(MAX_SEARCH_QUERY_LENGTH) });
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const personResultSchema = userSummarySchema.extend({ bio: z.string(), isFollowing: z.boolean() });
export type PersonResult = z.infer<typeof personResultSchema>;

export const hashtagSchema = z.object({ name: z.string(), postCount: z.int() });
export type Hashtag = z.infer<typeof hashtagSchema>;
