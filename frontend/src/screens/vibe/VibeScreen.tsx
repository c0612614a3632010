import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { withLockGate } from '../../components/lock/LockGate';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { useCurrentThread } from '../../services/vibe/currentThread';
import { stopReadingAloud } from '../../services/voice/readAloud';
import { warmUpVibe } from '../../services/warmUp';
import { Greeting } from './Greeting';
import { ThreadView } from './ThreadView';
import { VibeComposer } from './VibeComposer';
import { VibeHeader } from './VibeHeader';

function CurrentThread({ onStartTyping }: { onStartTyping(): void }): ReactNode {
  // Deferred, so that a thread mounts in a background render rather than in the tap that opens it.
  const threadId = useDeferredValue(useCurrentThread((thread) => thread.threadId));
  const greeting = <Greeting onStartTyping={onStartTyping} />;

  useEffect(() => stopReadingAloud, [threadId]);

  return threadId === null ? (
    greeting
  ) : (
    <ThreadView key={threadId} threadId={threadId} emptyState={greeting} />
  );
}

function VibeContent(): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);

  useFocusEffect(useCallback(() => stopReadingAloud, []));
  useEffect(warmUpVibe, []);

  return (
    <Screen>
      <VibeHeader />
      <OfflineNotice message={t('common.needsInternet')} />
      <CurrentThread onStartTyping={() => inputRef.current?.focus()} />
      <VibeComposer inputRef={inputRef} />
    </Screen>
  );
}

export const VibeScreen = withLockGate(VibeContent);
