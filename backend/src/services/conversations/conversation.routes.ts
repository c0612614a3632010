import {
  groupUpdateSchema,
  memberParamsSchema,
  memberRoleUpdateSchema,
  muteUpdateSchema,
  nameFilterQuerySchema,
  newConversationSchema,
  newMembersSchema,
} from '@saanjh/contracts/chat/conversations';
import type { Router } from 'express';
import type { Context } from '../../context';
import * as conversationService from './conversation.service';
import * as groupService from './group.service';
import { parseMemberKey } from './memberKey';

export function registerConversationRoutes(router: Router, context: Context): void {
  router.post('/conversations', async (request, response) => {
    const input = newConversationSchema.parse(request.body);
    response.json(await conversationService.createConversation(context, request.userId, input));
  });

  router.get('/conversations', async (request, response) => {
    const query = nameFilterQuerySchema.parse(request.query);
    response.json(await conversationService.listConversations(context, request.userId, query));
  });

  router.get('/conversations/unread', async (request, response) => {
    response.json(await conversationService.getUnreadSummary(context, request.userId));
  });

  router.get('/conversations/:id', async (request, response) => {
    response.json(await conversationService.getConversation(context, parseMemberKey(request)));
  });

  router.patch('/conversations/:id', async (request, response) => {
    const { name } = groupUpdateSchema.parse(request.body);
    await groupService.renameGroup(context, parseMemberKey(request), name);
    response.status(204).end();
  });

  router.put('/conversations/:id/mute', async (request, response) => {
    const { isMuted } = muteUpdateSchema.parse(request.body);
    await conversationService.setConversationMuted(context, parseMemberKey(request), isMuted);
    response.status(204).end();
  });

  router.get('/conversations/:id/members', async (request, response) => {
    response.json({
      items: await groupService.listGroupMembers(context, parseMemberKey(request)),
      nextCursor: null,
    });
  });

  router.post('/conversations/:id/members', async (request, response) => {
    const { memberIds } = newMembersSchema.parse(request.body);
    await groupService.addGroupMembers(context, parseMemberKey(request), memberIds);
    response.status(204).end();
  });

  router.put('/conversations/:id/members/:userId/role', async (request, response) => {
    const { userId } = memberParamsSchema.parse(request.params);
    const { role } = memberRoleUpdateSchema.parse(request.body);
    await groupService.setGroupMemberRole(context, parseMemberKey(request), userId, role);
    response.status(204).end();
  });

  router.delete('/conversations/:id/members/:userId', async (request, response) => {
    const { userId } = memberParamsSchema.parse(request.params);
    await groupService.removeGroupMember(context, parseMemberKey(request), userId);
    response.status(204).end();
  });
}
