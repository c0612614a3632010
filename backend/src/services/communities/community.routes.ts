import {
  communityDetailsSchema,
  communityMemberQuerySchema,
  communityQuerySchema,
  communityRoleUpdateSchema,
  joinDecisionSchema,
  newCommunityGroupSchema,
  newCommunitySchema,
} from '@saanjh/contracts/chat/communities';
import { memberParamsSchema } from '@saanjh/contracts/chat/conversations';
import { idParamsSchema, idSchema } from '@saanjh/contracts/common';
import type { Request, Router } from 'express';
import type { Context } from '../../context';
import * as communityService from './community.service';
import { deleteEmptyCommunity } from './communityDeletion.service';
import type { CommunityMemberKey } from './communityMember.repository';
import * as memberService from './communityMember.service';

/** The caller, in the community that the route's `:id` names. */
function parseCommunityKey(request: Request): CommunityMemberKey {
  return { communityId: idParamsSchema.parse(request.params).id, userId: request.userId };
}

export function registerCommunityRoutes(router: Router, context: Context): void {
  router.post('/communities', async (request, response) => {
    const input = newCommunitySchema.parse(request.body);
    response.json(await communityService.createCommunity(context, request.userId, input));
  });

  router.get('/communities', async (request, response) => {
    const query = communityQuerySchema.parse(request.query);
    response.json(await communityService.listCommunities(context, request.userId, query));
  });

  router.get('/communities/:id', async (request, response) => {
    response.json(await communityService.getCommunity(context, parseCommunityKey(request)));
  });

  router.put('/communities/:id', async (request, response) => {
    const details = communityDetailsSchema.parse(request.body);
    response.json(await communityService.updateCommunity(context, parseCommunityKey(request), details));
  });

  router.delete('/communities/:id', async (request, response) => {
    await deleteEmptyCommunity(context, parseCommunityKey(request));
    response.status(204).end();
  });

  router.get('/communities/:id/groups', async (request, response) => {
    const items = await communityService.listCommunityGroups(context, parseCommunityKey(request));
    response.json({ items, nextCursor: null });
  });

  router.post('/communities/:id/groups', async (request, response) => {
    const group = newCommunityGroupSchema.parse(request.body);
    await communityService.createCommunityGroup(context, parseCommunityKey(request), group);
    response.status(204).end();
  });

  router.put('/communities/:id/groups/:groupId/membership', async (request, response) => {
    const groupId = idSchema.parse(request.params.groupId);
    await communityService.joinCommunityGroup(context, parseCommunityKey(request), groupId);
    response.status(204).end();
  });

  router.put('/communities/:id/join-request', async (request, response) => {
    await memberService.requestToJoin(context, parseCommunityKey(request));
    response.status(204).end();
  });

  router.delete('/communities/:id/join-request', async (request, response) => {
    await memberService.withdrawJoinRequest(context, parseCommunityKey(request));
    response.status(204).end();
  });

  router.get('/communities/:id/members', async (request, response) => {
    const query = communityMemberQuerySchema.parse(request.query);
    response.json(await memberService.listCommunityMembers(context, parseCommunityKey(request), query));
  });

  router.put('/communities/:id/members/:userId/status', async (request, response) => {
    const { userId } = memberParamsSchema.parse(request.params);
    const { status } = joinDecisionSchema.parse(request.body);
    await memberService.decideJoinRequest(context, parseCommunityKey(request), userId, status);
    response.status(204).end();
  });

  router.put('/communities/:id/members/:userId/role', async (request, response) => {
    const { userId } = memberParamsSchema.parse(request.params);
    const { role } = communityRoleUpdateSchema.parse(request.body);
    await memberService.setCommunityRole(context, parseCommunityKey(request), userId, role);
    response.status(204).end();
  });

  router.delete('/communities/:id/members/:userId', async (request, response) => {
    const { userId } = memberParamsSchema.parse(request.params);
    await memberService.removeCommunityMember(context, parseCommunityKey(request), userId);
    response.status(204).end();
  });
}
