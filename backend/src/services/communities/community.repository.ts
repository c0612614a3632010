import type {
  Community,
  CommunityDetails,
  CommunityGroup,
  CommunityQuery,
  MembershipStatus,
} from '@saanjh/contracts/chat/communities';
import type { Page } from '@saanjh/contracts/common';
import { sql, type RawBuilder } from 'kysely';
import { selectNewestFirst } from '../../db/pagination';
import type { Database, Tables } from '../../db/schema';
import { containsText } from '../../db/textFilter';
import type { CommunityMemberKey } from './communityMember.repository';

function countMembers(status: MembershipStatus): RawBuilder<number> {
  return sql`(select count(*) from community_members where community_id = communities.id and status = ${status})`;
}

function selectCommunities(db: Database, viewerId: string) {
  return db
    .selectFrom('communities')
    .leftJoin('communityMembers as viewer', (join) =>
      join.onRef('viewer.communityId', '=', 'communities.id').on('viewer.userId', '=', viewerId),
    )
    .select([
      'id',
      'name',
      'description',
      'viewer.status',
      sql<Community['role']>`case when viewer.status = 'approved' then viewer.role end`.as('role'),
      countMembers('approved').as('memberCount'),
      sql<number>`case when viewer.role = 'admin' then ${countMembers('pending')} else 0 end`.as(
        'pendingRequestCount',
      ),
      sql<number>`(select count(*) from conversations where community_id = communities.id)`.as('groupCount'),
    ]);
}

export function findCommunity(
  db: Database,
  { communityId, userId }: CommunityMemberKey,
): Promise<Community | undefined> {
  return selectCommunities(db, userId).where('id', '=', communityId).executeTakeFirst();
}

export function listCommunities(
  db: Database,
  viewerId: string,
  { scope, query, ...page }: CommunityQuery,
): Promise<Page<Community>> {
  const communities = selectCommunities(db, viewerId)
    .where('viewer.status', scope === 'joined' ? '=' : 'is distinct from', 'approved')
    .where(containsText(['name'], query));
  return selectNewestFirst(communities, { timeColumn: 'createdAt', idColumn: 'id' }, page);
}

/** Returns false when the id already exists. */
export async function insertCommunity(db: Database, community: Tables['communities']): Promise<boolean> {
  const row = await db
    .insertInto('communities')
    .values(community)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

/** Serialises changes to the community's members and groups until the transaction ends. */
export function lockCommunity(transaction: Database, id: string): Promise<Tables['communities'] | undefined> {
  return transaction
    .selectFrom('communities')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function updateCommunity(
  db: Database,
  id: string,
  update: CommunityDetails | { ownerId: string },
): Promise<void> {
  await db.updateTable('communities').set(update).where('id', '=', id).execute();
}

export async function deleteCommunity(db: Database, id: string): Promise<void> {
  await db.deleteFrom('communities').where('id', '=', id).execute();
}

export function listGroups(
  db: Database,
  { communityId, userId }: CommunityMemberKey,
): Promise<CommunityGroup[]> {
  const members = sql`from conversation_members where conversation_id = conversations.id`;
  return db
    .selectFrom('conversations')
    .select([
      'id',
      sql<string>`name`.as('name'),
      sql<number>`(select count(*) ${members})`.as('memberCount'),
      sql<boolean>`exists (select ${members} and user_id = ${userId})`.as('isJoined'),
    ])
    .where('communityId', '=', communityId)
    .orderBy('createdAt')
    .execute();
}
