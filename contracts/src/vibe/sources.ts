import { z } from 'zod';
import { idSchema, localDateSchema } from '../common';

const sourceIndexSchema = z.number().int().min(1);
const sourceFields = { index: sourceIndexSchema, title: z.string(), url: z.string() };

/** A `web` page came from search and a `link` from the member's message. Only these two have an http(s) `url`. */
export const sourceSchema = z.discriminatedUnion('kind', [
  z.object({ ...sourceFields, kind: z.enum(['web', 'link']), domain: z.string() }),
  z.object({ ...sourceFields, kind: z.literal('post'), postId: idSchema }),
  z.object({ ...sourceFields, kind: z.literal('journal'), entryId: idSchema, localDate: localDateSchema }),
]);
export type Source = z.infer<typeof sourceSchema>;

/** A picture on a source page. The answer places it with `![caption](reference)`. */
export const sourceImageSchema = z.object({
  /** Such as `image:1`. A markdown image with any other target is never requested or shown. */
  reference: z.string(),
  /** A signed URL of the backend's image proxy, which needs no access token. */
  url: z.string(),
  caption: z.string(),
  sourceIndex: sourceIndexSchema,
});
export type SourceImage = z.infer<typeof sourceImageSchema>;

const supportStatusSchema = z.enum(['lexical_match', 'model_match', 'unsupported', 'unchecked']);
export type SupportStatus = z.infer<typeof supportStatusSchema>;

/** The check of one source number in one marker. `markerOffset` and `sourceIndex` identify it. */
export const citationSchema = z.object({
  /** The `start` of its marker, as `findCitationMarkers` reports it for the answer's content. */
  markerOffset: z.number().int(),
  sourceIndex: sourceIndexSchema,
  claim: z.string(),
  /** Cut from the source by the server. Without a match it is the closest sentence, or empty. */
  quote: z.string(),
  /** `textBefore + quote + textAfter` is one continuous excerpt. */
  textBefore: z.string(),
  textAfter: z.string(),
  supportStatus: supportStatusSchema,
});
export type Citation = z.infer<typeof citationSchema>;
