import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { withLockGate } from '../../components/lock/LockGate';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { useCurrentThread } from '../../services/vibe/currentThread';
import { stopReadingAloud } from '../../services/voice/readAloud';
import { Greeting } from './Greeting';
import { ThreadView } from './ThreadView';
import { VibeComposer } from './VibeComposer';
import { VibeHeader } from './VibeHeader';

function VibeContent(): ReactNode {
  const { t } = useTranslation();
  const threadId = useCurrentThread((thread) => thread.threadId);
  const inputRef = useRef<TextInput>(null);
  const greeting = <Greeting onStartTyping={() => inputRef.current?.focus()} />;

  useFocusEffect(useCallback(() => stopReadingAloud, []));
  useEffect(() => stopReadingAloud, [threadId]);

  return (
    <Screen>
      <VibeHeader />
      <OfflineNotice message={t('common.needsInternet')} />
      {threadId === null ? greeting : <ThreadView key={threadId} threadId={threadId} emptyState={greeting} />}
      <VibeComposer inputRef={inputRef} />
    </Screen>
  );
}

export const VibeScreen = withLockGate(VibeContent);
