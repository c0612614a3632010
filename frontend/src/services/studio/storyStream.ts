import type { StoryPrompt } from '@saanjh/contracts/studio/stories';
import { textStreamEventSchema } from '@saanjh/contracts/textStream';
import { startTransition, useEffect, useRef, useState } from 'react';
import { readEventStream } from '../api/eventStream';
import { getErrorCode, type AppErrorCode } from '../api/requestError';

export interface StoryStream {
  text: string;
  isWriting: boolean;
  errorCode: AppErrorCode | null;
  stopWriting(): void;
}

/** Resolves with the reason that the story is incomplete, or with null when it ended or `signal` stopped it. */
async function streamStory(
  prompt: StoryPrompt,
  signal: AbortSignal,
  onToken: (token: string) => void,
): Promise<AppErrorCode | null> {
  let errorCode: AppErrorCode | null = null;
  let isDone = false;
  await readEventStream({
    url: '/stories/stream',
    body: prompt,
    eventSchema: textStreamEventSchema,
    signal,
    onEvent({ event, data }) {
      if (event === 'token') onToken(data.text);
      else if (event === 'blocked') errorCode = 'prompt_blocked';
      else if (event === 'error') errorCode = data.code;
      else isDone = true;
    },
  });
  return isDone || signal.aborted ? errorCode : 'unreachable';
}

/** Writes one story, from mount until it ends, is stopped, or the component unmounts. */
export function useStoryStream(prompt: StoryPrompt): StoryStream {
  const [text, setText] = useState('');
  const [outcome, setOutcome] = useState<{ errorCode: AppErrorCode | null }>();
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    void streamStory(prompt, controller.signal, (token) =>
      startTransition(() => setText((previousText) => previousText + token)),
    )
      .catch(getErrorCode)
      .then((errorCode) => {
        if (controllerRef.current === controller) startTransition(() => setOutcome({ errorCode }));
      });
    return () => controller.abort();
  }, [prompt]);

  const errorCode = outcome?.errorCode ?? null;
  return {
    text: errorCode === 'prompt_blocked' ? '' : text.trim(),
    isWriting: outcome === undefined,
    errorCode,
    stopWriting: () => controllerRef.current?.abort(),
  };
}
