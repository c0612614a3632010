import type {
  Community,
  CommunityDetails,
  CommunityGroup,
  CommunityQuery,
} from '@saanjh/contracts/chat/communities';
import type { Page, PageQuery } from '@saanjh/contracts/common';
import { sql, type Insertable, type RawBuilder, type Selectable, type SqlBool } from 'kysely';
import { matchAnyId } from '../../db/idList';
import { selectNewestFirst } from '../../db/pagination';
import type { Database, Tables } from '../../db/schema';
import { searchSegments } from '../../db/segmentSearch';
import { createQueryOperands, createSearchVector, matchesAllOperands } from '../../db/textSearch';
import type { CommunityMemberKey } from './communityMember.repository';

const MIN_PREFIX_LENGTH = 1;

export type CommunityRow = Selectable<Tables['communities']>;

function selectJoinedIds(viewerId: string): RawBuilder<string> {
  return sql`(select community_id from community_members where user_id = ${viewerId} and status = 'approved')`;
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
      'memberCount',
      sql<number>`case when viewer.role = 'admin' then pending_request_count else 0 end`.as(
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

async function searchOtherCommunities(
  db: Database,
  viewerId: string,
  operands: string[],
  page: PageQuery,
): Promise<Page<Community>> {
  const condition = sql<SqlBool>`id not in ${selectJoinedIds(viewerId)}`;
  const { items, nextCursor } = await searchSegments(
    db,
    { tableName: 'communities', operands, condition },
    page,
  );
  const communities = await selectCommunities(db, viewerId)
    .where('id', '=', matchAnyId(items.map(({ id }) => id)))
    .orderBy('createdAt', 'desc')
    .execute();
  return { items: communities, nextCursor };
}

export function listCommunities(
  db: Database,
  viewerId: string,
  { scope, query, ...page }: CommunityQuery,
): Promise<Page<Community>> {
  const operands = createQueryOperands(query, MIN_PREFIX_LENGTH);
  if (scope === 'other' && operands.length > 0) return searchOtherCommunities(db, viewerId, operands, page);

  const communities = selectCommunities(db, viewerId)
    .where('id', scope === 'joined' ? 'in' : 'not in', selectJoinedIds(viewerId))
    .where(operands.length > 0 ? matchesAllOperands(operands) : sql.lit(query === ''));
  return selectNewestFirst(communities, { timeColumn: 'createdAt', idColumn: 'id' }, page);
}

/** Returns false when the id already exists. */
export async function insertCommunity(
  db: Database,
  community: Omit<Insertable<Tables['communities']>, 'searchVector'>,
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
export function lockCommunity(transaction: Database, id: string): Promise<CommunityRow | undefined> {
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
