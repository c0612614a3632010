import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApp } from './app';
import { StartupError } from './config/startupError';
import type { BackendDependencies, Context } from './context';
import { openDatabase } from './db/openDatabase';
import { assertMasterKeysMatch, createKeyStore } from './encryption/keyStore';
import { createBackgroundTasks } from './jobs/backgroundTasks';
import { startJobWorker } from './jobs/jobWorker';
import { FEATURE_MODULES } from './modules/featureModules';
import { startEventBus } from './realtime/eventBus';
import { startSocketServer } from './realtime/socketServer';
import { createAccessTokenCodec } from './services/auth/accessToken';
import { createSocketPushService } from './services/push/pushService';

const SHUTDOWN_TIMEOUT_MS = 10_000;
// Longer than the usual 60 s idle timeout of a load balancer, which would otherwise reuse a closed connection.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

export interface Backend {
  context: Context;
  /** Starts listening on the configured host and port. */
  acceptRequests(): Promise<void>;
  /** Runs every scheduled job once, and resolves when all have finished. */
  runScheduledJobs(): Promise<void>;
  stop(): Promise<void>;
}

export async function startBackend(dependencies: BackendDependencies): Promise<Backend> {
  const { settings, logger } = dependencies;
  const database = await openDatabase(settings.databaseUrl, logger);
  const { db, pool } = database;
  try {
    await assertMasterKeysMatch(db, settings.masterKeys);
  } catch (error) {
    await pool.end();
    throw error;
  }

  const eventBus = await startEventBus(database, settings.tokenSecret, logger);
  const context: Context = {
    ...dependencies,
    db,
    pool,
    eventBus,
    accessTokens: await createAccessTokenCodec(settings.tokenSecret),
    keyStore: createKeyStore(db, settings.masterKeys),
    pushService: createSocketPushService(eventBus),
    backgroundTasks: createBackgroundTasks(logger),
  };

  const jobWorker = await startJobWorker(
    context,
    FEATURE_MODULES.flatMap((module) => module.scheduledJobs ?? []),
  );
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(context, FEATURE_MODULES),
  );
  const socketServer = startSocketServer(context, httpServer, FEATURE_MODULES);

  async function acceptRequests(): Promise<void> {
    await once(httpServer.listen(settings.port, settings.host), 'listening').catch((error: Error) => {
      throw new StartupError(`Cannot start the API (${error.message}). Check HOST and API_PORT.`);
    });
    logger.info({ host: settings.host, port: settings.port }, 'Backend is listening');
  }

  async function stop(): Promise<void> {
    socketServer.stop();
    // Requests and jobs start background tasks, so those are awaited last.
    const activeWork = Promise.all([once(httpServer.close(), 'close'), jobWorker.stop()]).then(
      context.backgroundTasks.waitUntilIdle,
    );
    await Promise.race([activeWork, sleep(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false })]);
    httpServer.closeAllConnections();
    await eventBus.stop();
    await pool.end();
  }

  return { context, acceptRequests, runScheduledJobs: jobWorker.runAllJobs, stop };
}
