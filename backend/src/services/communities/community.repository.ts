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
import { createQueryOperands, createSearchVector, matchesAllOperands } from '../../db/textSearch';
import type { CommunityMemberKey } from './communityMember.repository';

const MIN_PREFIX_LENGTH = 1;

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
  const operands = createQueryOperands(query, MIN_PREFIX_LENGTH);
  const communities = selectCommunities(db, viewerId)
    .where('viewer.status', scope === 'joined' ? '=' : 'is distinct from', 'approved')
    .where(operands.length > 0 ? matchesAllOperands(operands) : sql.lit(query === ''));
  return selectNewestFirst(communities, { timeColumn: 'createdAt', idColumn: 'id' }, page);
}

/** Returns false when the id already exists. */
export async function insertCommunity(
  db: Database,
  community: Omit<Tables['communities'], 'searchVector'>,
): Promise<boolean> {
  const row = await db
    .insertInto('communities')
    .values({ ...community, searchVector: createSearchVector(community.name) })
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
  const searchVector = 'name' in update ? createSearchVector(update.name) : undefined;
  await db
    .updateTable('communities')
    .set({ ...update, searchVector })
    .where('id', '=', id)
    .execute();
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
