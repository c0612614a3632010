import { NotFoundError } from '../../errors';
import type { ReportTarget } from '../reports/reportTarget';
import { indexPerson } from '../search/search.service';
import { setAvatar } from './avatar.service';
import * as profileRepository from './profile.repository';

export const userReportTarget: ReportTarget = {
  type: 'user',
  // Blocks do not apply: blocking a member must not prevent their report, and the reporter receives no content.
  async getContent(context, reporterId, userId) {
    const profile = await profileRepository.findProfile(context.db, reporterId, userId);
    if (!profile) throw new NotFoundError('user', userId);
    const { displayName, handle, bio, avatarKey } = profile;
    return {
      authorId: userId,
      text: `${displayName}\n@${handle}\n${bio}`,
      mediaKeys: avatarKey ? [avatarKey] : [],
    };
  },
  async hideContent(context, userId) {
    const user = await profileRepository.clearProfileText(context.db, userId);
    if (!user) return;
    await indexPerson(context.db, user);
    await setAvatar(context, userId, null);
  },
};
