import { withLockGate } from '../components/lock/LockGate';
import { ActionEditorScreen } from '../screens/vibe/actions/ActionEditorScreen';
import { HistoryScreen } from '../screens/vibe/history/HistoryScreen';
import { MemoryScreen } from '../screens/vibe/memory/MemoryScreen';
import { SourcePageScreen } from '../screens/vibe/sources/SourcePageScreen';
import { VoiceScreen } from '../screens/vibe/voice/VoiceScreen';
import { combineSubscriptions } from '../services/subscriptions';
import { startAnswerRecovery } from '../services/vibe/answerRecovery';
import { useCurrentThread } from '../services/vibe/currentThread';
import { useLiveTurns } from '../services/vibe/liveTurns';
import { startUnsentQuestionRecovery } from '../services/vibe/unsentQuestions';
import { MODAL_SCREEN_OPTIONS, type AppFeature } from './appFeature';

function clearVibeState(): void {
  useCurrentThread.setState(useCurrentThread.getInitialState());
  useLiveTurns.setState({}, true);
}

export const vibeFeature: AppFeature = {
  screens: {
    ActionEditor: { component: withLockGate(ActionEditorScreen), options: MODAL_SCREEN_OPTIONS },
    Memory: { component: withLockGate(MemoryScreen) },
    SourcePage: { component: withLockGate(SourcePageScreen), options: MODAL_SCREEN_OPTIONS },
    VibeHistory: { component: withLockGate(HistoryScreen) },
    VoiceMode: { component: withLockGate(VoiceScreen), options: MODAL_SCREEN_OPTIONS },
  },
  startSession: () =>
    combineSubscriptions([startAnswerRecovery(), startUnsentQuestionRecovery(), clearVibeState]),
};
