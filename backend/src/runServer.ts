import { createSettings, parseEnvironment } from './config/environment';
import { exitOnStartupError } from './config/startupError';
import type { Settings } from './context';
import { createIntegrations } from './integrations/integrations';
import type { AddressRule } from './integrations/pages/addressRules';
import { createLogger } from './logger';
import { stopOnSignal } from './shutdown';
import { startBackend } from './startBackend';

interface NetworkRules extends Pick<Settings, 'allowedOrigins'> {
  /** The addresses from which pages may be fetched. */
  isAddressAllowed: AddressRule;
}

/** Serves with the settings in `process.env` until a signal arrives. */
export async function runServer({ isAddressAllowed, allowedOrigins }: NetworkRules): Promise<void> {
  try {
    const environment = parseEnvironment(process.env);
    const backend = await startBackend({
      settings: { ...createSettings(environment), allowedOrigins },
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
