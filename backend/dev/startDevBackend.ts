import { pathToFileURL } from 'node:url';
import type { Logger } from 'pino';
import { createSettings, parseEnvironment } from '../src/config/environment';
import type { Context } from '../src/context';
import { createIntegrations } from '../src/integrations/integrations';
import { isPublicAddress } from '../src/integrations/pages/addressRules';
import { startBackend } from '../src/startBackend';
import { createAdjustableClock, type AdjustableClock } from './adjustableClock';
import { createControlApi } from './controlApi';
import { fakeServiceSchema } from './fakes/fakeState';
import { startFakes, type Fakes } from './fakes/startFakes';
import { startHttpServer } from './httpServer';

// Constant, so that a development database stays readable from one run to the next.
const DEV_SECRETS = {
  TOKEN_SECRET: 'saanjh-development-only-token-secret',
  MASTER_KEY: Buffer.from('saanjh-development-only-key-0001').toString('base64'),
};

export interface DevBackendOptions {
  databaseUrl: string;
  storageDirectory: string;
  host: string;
  apiPort: number;
  controlPort: number;
  logger: Logger;
  /** Backend settings that replace the development ones, such as the `MODEL_URL` of a real server. */
  environment: NodeJS.ProcessEnv;
  /** Runs before the API accepts requests, so it may move the clock without affecting any. */
  prepareData?(controls: DevControls): Promise<void>;
}

export interface DevControls {
  context: Context;
  clock: AdjustableClock;
  fakes: Fakes;
  fakeServiceNames: string[];
  /** Moves the clock, and resolves once the jobs that are due have run. */
  setCurrentTime(time: Date): Promise<void>;
}

export interface DevBackend extends DevControls {
  apiUrl: string;
  controlUrl: string;
  /** Every setting that this backend runs with, from which a test can start a second process. */
  environment: NodeJS.ProcessEnv;
  stop(): Promise<void>;
}

/** Starts the production backend with fake outside servers, an adjustable clock and the control API. */
export async function startDevBackend(options: DevBackendOptions): Promise<DevBackend> {
  const { host, apiPort, logger } = options;
  const apiUrl = `http://${host}:${apiPort}`;
  const controlAddress = { host, port: options.controlPort };
  const fakes = await startFakes(controlAddress);
  const clock = createAdjustableClock();

  const variables = {
    ...DEV_SECRETS,
    ...fakes.environment,
    SUPPORT_EMAIL: 'support@saanjh.example',
    STORAGE_URL: pathToFileURL(options.storageDirectory).href,
    ...options.environment,
    DATABASE_URL: options.databaseUrl,
    HOST: host,
    API_PORT: String(apiPort),
    PUBLIC_URL: apiUrl,
  };
  const environment = parseEnvironment(variables);
  const previewOrigins = new RegExp(
    `^http://(localhost|127\\.0\\.0\\.1|${host.replaceAll('.', '\\.')}):\\d+$`,
  );
  const backend = await startBackend({
    settings: { ...createSettings(environment), allowedOrigins: [previewOrigins] },
    integrations: await createIntegrations(
      environment,
      options.environment.SEARCH_URL ? isPublicAddress : fakes.isPageServerAddress,
    ),
    clock,
    logger,
  });

  const controls: DevControls = {
    context: backend.context,
    clock,
    fakes,
    fakeServiceNames: fakeServiceSchema.options.filter(
      (service) => !options.environment[`${service.toUpperCase()}_URL`],
    ),
    async setCurrentTime(time) {
      clock.setCurrentTime(time);
      await backend.runScheduledJobs();
      await backend.context.backgroundTasks.waitUntilIdle();
    },
  };
  await options.prepareData?.(controls);
  await backend.acceptRequests();
  const controlServer = await startHttpServer(createControlApi(controls), controlAddress);

  return {
    ...controls,
    apiUrl,
    controlUrl: controlServer.url,
    environment: variables,
    async stop() {
      await Promise.all([controlServer.stop(), fakes.stop()]);
      await backend.stop();
    },
  };
}
