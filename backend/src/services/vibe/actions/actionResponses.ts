import type { UserSummary } from '@saanjh/contracts/account/users';
import type { Photo } from '@saanjh/contracts/media/media';
import { vibeActionSchema, type Recipient, type VibeAction } from '@saanjh/contracts/vibe/actions';
import type { Context } from '../../../context';
import { getPhotosByKey } from '../../media/media.service';
import { getUserSummariesById } from '../../users/userSummaries';
import type { StoredAction, StoredRecipient } from './storedAction';

/** The members and photos that a list of actions refers to. */
export interface ActionReferences {
  usersById: Map<string, UserSummary>;
  photosByKey: Map<string, Photo>;
}

export async function getActionReferences(
  context: Context,
  actions: StoredAction[],
): Promise<ActionReferences> {
  const userIds = actions.flatMap(({ recipients }) =>
    recipients.flatMap(({ userId, candidateIds }) => userId ?? candidateIds),
  );
  const mediaKeys = actions.flatMap(({ mediaKey }) => mediaKey ?? []);
  return {
    usersById: await getUserSummariesById(context, userIds),
    photosByKey: await getPhotosByKey(context, mediaKeys),
  };
}

function createRecipientResponse(
  { userId, candidateIds, ...recipient }: StoredRecipient,
  { usersById }: ActionReferences,
): Recipient {
  return {
    ...recipient,
    user: (userId && usersById.get(userId)) || null,
    candidates: candidateIds.flatMap((candidateId) => usersById.get(candidateId) ?? []),
  };
}

export function createActionResponse(action: StoredAction, references: ActionReferences): VibeAction {
  const { id, type, state, revision, errorCode, content, mediaKey } = action;
  const recipients = action.recipients.map((recipient) => createRecipientResponse(recipient, references));
  const isPublished = state === 'executed' && (type === 'post' || type === 'poll');
  // Parsing drops `recipients` from the payloads that have none.
  return vibeActionSchema.parse({
    id,
    type,
    state,
    revision,
    errorCode,
    payload: { ...content, recipients },
    postId: isPublished ? id : null,
    photo: (mediaKey && references.photosByKey.get(mediaKey)) || null,
  });
}

export async function getActionResponse(context: Context, action: StoredAction): Promise<VibeAction> {
  return createActionResponse(action, await getActionReferences(context, [action]));
}
