import { PrivacyCover } from '../components/lock/PrivacyCover';
import { PinRemovalScreen } from '../screens/lock/PinRemovalScreen';
import { PinSetupScreen } from '../screens/lock/PinSetupScreen';
import { startLockSession } from '../services/lock/lockSession';
import { MODAL_SCREEN_OPTIONS, type AppFeature } from './appFeature';

export const settingsFeature: AppFeature = {
  screens: {
    PinSetup: { component: PinSetupScreen, options: MODAL_SCREEN_OPTIONS },
    PinRemoval: { component: PinRemovalScreen, options: MODAL_SCREEN_OPTIONS },
  },
  startSession: startLockSession,
  Overlay: PrivacyCover,
};
