import { idParamsSchema } from '@saanjh/contracts/common';
import type { Request } from 'express';
import type { MemberKey } from './membership.service';

/** The caller, in the conversation that the route's `:id` names. */
export function parseMemberKey(request: Request): MemberKey {
  return { conversationId: idParamsSchema.parse(request.params).id, userId: request.userId };
}
