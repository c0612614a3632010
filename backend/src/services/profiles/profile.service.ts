import type { Page, PageQuery } from '@saanjh/contracts/common';
import type { FollowListKind, Profile, ProfileSummary } from '@saanjh/contracts/social/profiles';
import type { Context } from '../../context';
import { NotFoundError } from '../../errors';
import { createUserSummary } from '../users/userSummaries';
import { assertUserVisible } from '../users/visibility';
import * as profileRepository from './profile.repository';

function createProfileSummary(context: Context, row: profileRepository.ProfileSummaryRow): ProfileSummary {
  const { bio, isFollowing, isFollower } = row;
  return { ...createUserSummary(context, row), bio, isFollowing, isFollower };
}

/** A member whom the viewer blocked is returned with their name only, so that the viewer can unblock them. */
export async function getProfile(context: Context, viewerId: string, userId: string): Promise<Profile> {
  const row = await profileRepository.findProfile(context.db, viewerId, userId);
  if (!row) throw new NotFoundError('user', userId);

  const { followerCount, followingCount, isBlocked } = row;
  const profile = { ...createProfileSummary(context, row), followerCount, followingCount, isBlocked };
  if (isBlocked) return { ...profile, bio: '', followerCount: 0, followingCount: 0 };
  await assertUserVisible(context.db, viewerId, userId);
  return profile;
}

export async function listFollows(
  context: Context,
  viewerId: string,
  list: { userId: string; kind: FollowListKind },
  pageQuery: PageQuery,
): Promise<Page<ProfileSummary>> {
  await assertUserVisible(context.db, viewerId, list.userId);
  const { items, nextCursor } = await profileRepository.listFollows(context.db, viewerId, list, pageQuery);
  return { items: items.map((row) => createProfileSummary(context, row)), nextCursor };
}
