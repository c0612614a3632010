import { createActionRouter } from '../services/vibe/actions/action.routes';
import { createMemoryRouter } from '../services/vibe/memory/memory.routes';
import { createImageProxyRouter } from '../services/vibe/sources/imageProxy.routes';
import { answerReportTarget } from '../services/vibe/threads/answerReportTarget';
import { createThreadRouter } from '../services/vibe/threads/thread.routes';
import { createTranscriptionRouter } from '../services/vibe/transcription/transcription.routes';
import type { FeatureModule } from './featureModule';

export const vibeModule: FeatureModule = {
  createRouters: (context) => [
    createThreadRouter(context),
    createMemoryRouter(context),
    createTranscriptionRouter(context),
    createActionRouter(context),
  ],
  createPublicRouters: (context) => [createImageProxyRouter(context)],
  reportTargets: [answerReportTarget],
};
