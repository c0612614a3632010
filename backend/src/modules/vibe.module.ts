import { registerActionRoutes } from '../services/vibe/actions/action.routes';
import { registerMemoryRoutes } from '../services/vibe/memory/memory.routes';
import { registerImageProxyRoutes } from '../services/vibe/sources/imageProxy.routes';
import { answerReportTarget } from '../services/vibe/threads/answerReportTarget';
import { registerThreadRoutes } from '../services/vibe/threads/thread.routes';
import { registerTranscriptionRoutes } from '../services/vibe/transcription/transcription.routes';
import type { FeatureModule } from './featureModule';

export const vibeModule: FeatureModule = {
  routeGroups: [
    registerThreadRoutes,
    registerMemoryRoutes,
    registerTranscriptionRoutes,
    registerActionRoutes,
  ],
  publicRouteGroups: [registerImageProxyRoutes],
  reportTargets: [answerReportTarget],
};
