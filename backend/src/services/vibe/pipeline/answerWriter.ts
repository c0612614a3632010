import { SECOND_MS } from '@saanjh/contracts/durations';
import type { VibeAnswer } from '@saanjh/contracts/vibe/messages';
import { applyStreamEvent, type Token } from '@saanjh/contracts/vibe/stream';
import type { Context } from '../../../context';
import { runInUserScope } from '../../../db/userScope';
import { sendToUsers } from '../../../realtime/userEvents';
import { signImageUrls } from '../sources/imageProxy';
import { insertPeople, updateAnswer } from '../threads/message.repository';
import { subscribeToStop } from '../threads/threadEvents';
import type { SendEvent } from './turn';

const CHECKPOINT_INTERVAL_MS = 2 * SECOND_MS;
// The phone that asked reads the response, so its socket's copy of each token would only wake it a second time.
const SOCKET_TOKEN_INTERVAL_MS = 250;

/** Forwards the pipeline's events to the response, to the member's sockets and to the database. */
export interface AnswerWriter {
  signal: AbortSignal;
  sendEvent: SendEvent;
  /** Stores the answer in its final state, and then sends `done`. */
  finishAnswer(): Promise<void>;
}

export function startAnswerWriter(
  context: Context,
  userId: string,
  emptyAnswer: VibeAnswer,
  sendToResponse: SendEvent,
): AnswerWriter {
  const { id: answerId, threadId } = emptyAnswer;
  const controller = new AbortController();
  let answer = emptyAnswer;
  let publishedLength = 0;

  function publishToken(token: Token): void {
    sendToUsers(context.eventBus, [userId], { type: 'vibe.token', threadId, answerId, ...token });
  }

  function publishNewText(): void {
    const text = answer.content.slice(publishedLength);
    if (text) publishToken({ text, offset: publishedLength });
    publishedLength = answer.content.length;
  }

  async function saveCheckpoint(): Promise<void> {
    const row = await runInUserScope(context, userId, (scope) =>
      updateAnswer(scope, { ...answer, state: 'streaming' }),
    );
    if (!row || row.isStopRequested) controller.abort();
    else if (answer.content) publishToken({ text: answer.content, offset: 0 });
  }

  const checkpointTimer = setInterval(
    () => context.backgroundTasks.startTask('save_vibe_checkpoint', saveCheckpoint),
    CHECKPOINT_INTERVAL_MS,
  );
  const tokenTimer = setInterval(publishNewText, SOCKET_TOKEN_INTERVAL_MS);
  const unsubscribe = subscribeToStop(context, userId, (targetId) => {
    if (targetId === answerId || targetId === threadId) controller.abort();
  });

  return {
    signal: controller.signal,
    sendEvent(event) {
      answer = applyStreamEvent(answer, event);
      if (event.event === 'sources') {
        sendToResponse({
          ...event,
          data: { ...event.data, images: signImageUrls(context, event.data.images) },
        });
        return;
      }
      sendToResponse(event);
    },
    async finishAnswer() {
      clearInterval(checkpointTimer);
      clearInterval(tokenTimer);
      unsubscribe();
      publishNewText();
      if (answer.state === 'streaming')
        answer = { ...answer, state: controller.signal.aborted ? 'stopped' : 'complete' };
      await runInUserScope(context, userId, async (scope) => {
        if (await updateAnswer(scope, answer)) await insertPeople(scope, answer);
      });
      sendToResponse({ event: 'done', data: { answerId, state: answer.state } });
      sendToUsers(context.eventBus, [userId], { type: 'vibe.done', threadId, answerId });
    },
  };
}
