import { isActionOpen, type ActionEdit, type VibeAction } from '@saanjh/contracts/vibe/actions';
import type { Context } from '../../../context';
import { runInUserScope, type UserScope } from '../../../db/userScope';
import { ConflictError, NotFoundError, ValidationError } from '../../../errors';
import { assertLetterDeliveryTime } from '../../letters/letter.service';
import { getUserSummariesById } from '../../users/userSummaries';
import { pollUntil } from '../pollUntil';
import { publishThreadChange } from '../threads/threadEvents';
import { listActionsByQuestion, lockAction, saveAction } from './action.repository';
import { applyEdit } from './actionEdits';
import { getActionResponse } from './actionResponses';
import { executeAction } from './executeAction';
import type { StoredAction } from './storedAction';
import { resolveUnknownOutcome } from './unknownOutcome';

async function requireAction(scope: UserScope, actionId: string): Promise<StoredAction> {
  const action = await lockAction(scope, actionId);
  if (!action) throw new NotFoundError('action', actionId);
  return resolveUnknownOutcome(scope, action);
}

export async function listActions(scope: UserScope, questionIds: string[]): Promise<StoredAction[]> {
  const actions = await listActionsByQuestion(scope, questionIds);
  return Promise.all(actions.map((action) => resolveUnknownOutcome(scope, action)));
}

function assertRevision(action: StoredAction, revision: number): void {
  if (revision !== action.revision) {
    throw new ConflictError('action_changed', `revision must be ${action.revision}; received ${revision}`);
  }
}

function assertOpen(action: StoredAction): void {
  if (!isActionOpen(action))
    throw new ConflictError('action_closed', `action ${action.id} is ${action.state}`);
}

function publishAction(context: Context, userId: string, action: StoredAction): Promise<VibeAction> {
  publishThreadChange(context, userId, action.threadId);
  return getActionResponse(context, action);
}

export async function getAction(context: Context, userId: string, actionId: string): Promise<VibeAction> {
  return getActionResponse(
    context,
    await runInUserScope(context, userId, (scope) => requireAction(scope, actionId)),
  );
}

export async function editAction(
  context: Context,
  userId: string,
  actionId: string,
  edit: ActionEdit,
): Promise<VibeAction> {
  if (edit.deliverAt) assertLetterDeliveryTime(new Date(edit.deliverAt), context.clock.getCurrentTime());
  const usersById = await getUserSummariesById(context, edit.recipientIds ?? []);
  const editedAction = await runInUserScope(context, userId, async (scope) => {
    const action = await requireAction(scope, actionId);
    assertOpen(action);
    assertRevision(action, edit.revision);
    return saveAction(scope, applyEdit(action, edit, usersById));
  });
  return publishAction(context, userId, editedAction);
}

/** Idempotent. */
export async function cancelAction(context: Context, userId: string, actionId: string): Promise<VibeAction> {
  const cancelledAction = await runInUserScope(context, userId, async (scope) => {
    const action = await requireAction(scope, actionId);
    if (action.state !== 'cancelled') assertOpen(action);
    return saveAction(scope, { ...action, state: 'cancelled', errorCode: null });
  });
  return publishAction(context, userId, cancelledAction);
}

/** Returns undefined when another confirm of this revision is executing the action, or has executed it. */
async function claimExecution(
  scope: UserScope,
  actionId: string,
  revision: number,
): Promise<StoredAction | undefined> {
  const action = await requireAction(scope, actionId);
  assertRevision(action, revision);
  if (action.state === 'confirmed' || action.state === 'executed') return undefined;
  assertOpen(action);
  if (action.recipients.some(({ userId }) => userId === null)) {
    throw new ValidationError('recipient_required', `action ${actionId} has a recipient who is not selected`);
  }
  return saveAction(scope, { ...action, state: 'confirmed', errorCode: null });
}

/** The only path to `executeAction`. Repeated and concurrent confirms all return the outcome of one execution. */
export async function confirmAction(
  context: Context,
  userId: string,
  actionId: string,
  revision: number,
): Promise<VibeAction> {
  const claimedAction = await runInUserScope(context, userId, (scope) =>
    claimExecution(scope, actionId, revision),
  );
  if (!claimedAction)
    return pollUntil(
      () => getAction(context, userId, actionId),
      ({ state }) => state !== 'confirmed',
    );

  publishThreadChange(context, userId, claimedAction.threadId);
  const endedAction = await executeAction(context, userId, claimedAction);
  await runInUserScope(context, userId, (scope) => saveAction(scope, endedAction));
  return publishAction(context, userId, endedAction);
}
