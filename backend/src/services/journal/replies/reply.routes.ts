import { idParamsSchema } from '@saanjh/contracts/common';
import type { Router } from 'express';
import type { Context } from '../../../context';
import { openEventStream } from '../../../realtime/eventStream';
import { findUnansweredEntry, streamReply } from './reply.service';

export function registerReplyRoutes(router: Router, context: Context): void {
  router.post('/journal/messages/:id/reply', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    // Throws 403, 404 or 409 while the status can still be set.
    await findUnansweredEntry(context, request.userId, id);
    context.backgroundTasks.startTask('journal_reply', () =>
      streamReply(context, request.userId, id, openEventStream(response)),
    );
  });
}
