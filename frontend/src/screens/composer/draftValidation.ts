import { altTextSchema } from '@saanjh/contracts/media/media';
import { MAX_POST_LENGTH, newPollSchema } from '@saanjh/contracts/posts/posts';
import type { FormikErrors } from 'formik';
import { getLengthError } from '../../components/posts/lengthError';
import { trimDraft, type PostDraft } from '../../services/posts/postDraft';

export function validateDraft({ text }: PostDraft): FormikErrors<PostDraft> {
  const textError = getLengthError(text, MAX_POST_LENGTH);
  return textError ? { text: textError } : {};
}

export function canPublishDraft(draft: PostDraft): boolean {
  const { text, photos, poll } = trimDraft(draft);
  const hasContent = text !== '' || photos.length > 0;
  const hasValidAltTexts = photos.every((photo) => altTextSchema.safeParse(photo.altText).success);
  return hasContent && hasValidAltTexts && newPollSchema.nullable().safeParse(poll).success;
}
