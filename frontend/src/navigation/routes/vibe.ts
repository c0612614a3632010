import type { ActionInThread } from '../../services/vibe/actions';

export type VibeRoutes = {
  ActionEditor: ActionInThread;
  Memory: undefined;
  SourcePage: { url: string };
  VibeHistory: undefined;
  VoiceMode: undefined;
};
