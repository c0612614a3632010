import type { Context } from '../../context';
import { attachMedia, prepareMedia } from '../media/media.service';
import { releaseMedia } from '../media/mediaPurge.service';
import * as profileRepository from './profile.repository';

/** Replaces the avatar, or removes it when `mediaKey` is null. The previous one is purged. */
export async function setAvatar(context: Context, userId: string, mediaKey: string | null): Promise<void> {
  if (mediaKey) await prepareMedia(context, userId, 'photo', [mediaKey]);

  await context.db.transaction().execute(async (transaction) => {
    const previousKey = await profileRepository.lockAvatarKey(transaction, userId);
    if (previousKey === mediaKey) return;
    if (previousKey) await releaseMedia(transaction, [previousKey], context.clock.getCurrentTime());
    if (mediaKey)
      await attachMedia(transaction, { userId, recordId: userId, attachments: [{ key: mediaKey }] });
    await profileRepository.setAvatarKey(transaction, userId, mediaKey);
  });
}
