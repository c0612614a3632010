import {
  messageChangesQuerySchema,
  messageQuerySchema,
  newMessageSchema,
  readPositionSchema,
  viewClaimSchema,
} from '@saanjh/contracts/chat/messages';
import { idParamsSchema } from '@saanjh/contracts/common';
import type { Router } from 'express';
import type { Context } from '../../context';
import { parseMemberKey } from '../conversations/memberKey';
import { scheduleLetterInConversation } from '../letters/letter.service';
import { sendMessage } from './message.service';
import { deleteMessage } from './messageDeletion.service';
import { getMessage, listMessageChanges, listMessages } from './messageHistory.service';
import { markRead } from './receipt.service';
import { closeView, downloadViewOncePhoto, openView } from './viewOnce.service';

export function registerMessageRoutes(router: Router, context: Context): void {
  router.post('/conversations/:id/messages', async (request, response) => {
    const key = parseMemberKey(request);
    const input = newMessageSchema.parse(request.body);
    if (input.kind === 'letter') {
      response.json(await scheduleLetterInConversation(context, key, input));
    } else if (input.kind === 'text' && input.deliverAt) {
      response.json(
        await scheduleLetterInConversation(context, key, { ...input, deliverAt: input.deliverAt }),
      );
    } else {
      response.json(await sendMessage(context, key, input));
    }
  });

  router.get('/conversations/:id/messages', async (request, response) => {
    const query = messageQuerySchema.parse(request.query);
    response.json(await listMessages(context, parseMemberKey(request), query));
  });

  router.get('/conversations/:id/changes', async (request, response) => {
    const { after } = messageChangesQuerySchema.parse(request.query);
    response.json(await listMessageChanges(context, parseMemberKey(request), after));
  });

  router.put('/conversations/:id/read-position', async (request, response) => {
    const { sequenceNumber } = readPositionSchema.parse(request.body);
    await markRead(context, parseMemberKey(request), sequenceNumber);
    response.status(204).end();
  });

  router.get('/messages/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getMessage(context, request.userId, id));
  });

  router.delete('/messages/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await deleteMessage(context, request.userId, id);
    response.status(204).end();
  });

  router.get('/messages/:id/view-once', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { bytes, contentType } = await downloadViewOncePhoto(context, {
      messageId: id,
      userId: request.userId,
    });
    response.type(contentType).send(bytes);
  });

  router.post('/messages/:id/view-once/open', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { viewId } = viewClaimSchema.parse(request.body);
    await openView(context, { messageId: id, userId: request.userId }, viewId);
    response.status(204).end();
  });

  router.post('/messages/:id/view-once/close', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await closeView(context, { messageId: id, userId: request.userId });
    response.status(204).end();
  });
}
