import { altTextSchema } from '@saanjh/contracts/media/media';
import { MAX_POLL_OPTION_LENGTH, MAX_POST_LENGTH, newPollSchema } from '@saanjh/contracts/posts/posts';
import { isWithinLength } from '@saanjh/contracts/text';
import type { FormikErrors } from 'formik';
import { t } from 'i18next';
import { formatNumber } from '../../i18n/numbers';
import type { PostDraft } from '../../services/posts/postDraft';

export function getLengthError(text: string, maxGraphemeCount: number): string | undefined {
  if (isWithinLength(text.trim(), maxGraphemeCount)) return undefined;
  return t('posts.composer.tooLong', { amount: formatNumber(maxGraphemeCount) });
}

/** An empty option has no message: it only keeps the Post button disabled. */
export function getPollOptionError(options: string[], index: number): string | undefined {
  const trimmedOptions = options.map((option) => option.trim());
  const option = trimmedOptions[index];
  if (!option) return undefined;
  if (trimmedOptions.indexOf(option) < index) return t('posts.composer.duplicateOption');
  return getLengthError(option, MAX_POLL_OPTION_LENGTH);
}

export function validateDraft({ text }: PostDraft): FormikErrors<PostDraft> {
  const textError = getLengthError(text, MAX_POST_LENGTH);
  return textError ? { text: textError } : {};
}

export function canPublishDraft({ text, photos, poll }: PostDraft): boolean {
  const hasContent = text.trim() !== '' || photos.length > 0;
  const hasValidAltTexts = photos.every((photo) => altTextSchema.safeParse(photo.altText).success);
  return hasContent && hasValidAltTexts && newPollSchema.nullable().safeParse(poll).success;
}
