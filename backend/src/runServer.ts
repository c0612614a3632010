import { createSettings, parseEnvironment } from './config/environment';
import { exitOnStartupError } from './config/startupError';
import { createIntegrations } from './integrations/integrations';
import type { AddressRule } from './integrations/pages/addressRules';
import { createLogger } from './logger';
import { stopOnSignal } from './shutdown';
import { startBackend } from './startBackend';

/** Serves with the settings in `process.env` until a signal arrives. `isAddressAllowed` limits page fetches. */
export async function runServer(isAddressAllowed: AddressRule): Promise<void> {
  try {
    const environment = parseEnvironment(process.env);
    const backend = await startBackend({
      settings: createSettings(environment),
      clock: { getCurrentTime: () => new Date() },
      logger: createLogger(environment.LOG_LEVEL),
      integrations: await createIntegrations(environment, isAddressAllowed),
    });
    await backend.acceptRequests();
    stopOnSignal(backend.stop);
  } catch (error) {
    exitOnStartupError(error);
  }
}
