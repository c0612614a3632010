import { photoSchema } from '@saanjh/contracts/media/media';
import { z } from 'zod';
import { discardLocalFile, localPhotoSchema } from '../media/localFiles';

const draftPhotoSchema = z.object({
  /** A photo that is already on the server, such as an AI image, or a file that the outbox will upload. */
  source: z.union([photoSchema, localPhotoSchema]),
  altText: z.string(),
});
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

/** The values of the composer. The autosaved draft and the outbox store them as they are. */
export const postDraftSchema = z.object({
  text: z.string(),
  photos: z.array(draftPhotoSchema),
  poll: z.object({ options: z.array(z.string()), durationDays: z.number() }).nullable(),
  quotedPostId: z.string().nullable(),
  aiGenerated: z.boolean(),
});
export type PostDraft = z.infer<typeof postDraftSchema>;

export const EMPTY_POST_DRAFT: PostDraft = {
  text: '',
  photos: [],
  poll: null,
  quotedPostId: null,
  aiGenerated: false,
};

/** There is one draft for new posts, and one for each quoted post. */
export function getPostDraftName(quotedPostId: string | null | undefined): string {
  return quotedPostId ? `quote/${quotedPostId}` : 'post';
}

export function hasDraftContent({ text, photos, poll }: PostDraft): boolean {
  return photos.length > 0 || [text, ...(poll?.options ?? [])].some((value) => value.trim() !== '');
}

/** The draft as it is published: without surrounding whitespace or empty poll options. */
export function trimDraft(draft: PostDraft): PostDraft {
  const poll = draft.poll && {
    ...draft.poll,
    options: draft.poll.options.filter((option) => option.trim() !== ''),
  };
  return { ...draft, text: draft.text.trim(), poll };
}

export function getDraftPhotoId({ source }: DraftPhoto): string {
  return 'key' in source ? source.key : source.fileName;
}

/** The server purges its own unattached photos, so only local files need deleting. */
export function deleteDraftFiles(photos: DraftPhoto[]): void {
  for (const { source } of photos) if ('fileName' in source) discardLocalFile(source);
}

export function isAiPhoto({ source }: DraftPhoto): boolean {
  return 'key' in source && source.aiGenerated;
}
