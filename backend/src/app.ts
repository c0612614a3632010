import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from './context';
import { NotFoundError } from './errors';
import { FILE_ROUTE } from './integrations/storage/urlSigner';
import { requireProfile, requireSession } from './middleware/authentication';
import { createErrorHandler } from './middleware/errorHandler';
import { parseJsonBody } from './middleware/jsonBody';
import { limitAnonymousRate, limitRequestRate } from './middleware/rateLimits';
import { logRequests } from './middleware/requestLog';
import type { FeatureModule } from './modules/featureModule';
import { registerAccountRoutes } from './services/account/account.routes';
import { registerAuthRoutes } from './services/auth/auth.routes';
import { registerUploadRoutes } from './services/media/upload.routes';
import { registerAvatarRoutes } from './services/profiles/avatar.routes';
import { registerReportRoutes } from './services/reports/report.routes';

const PREFLIGHT_CACHE_SECONDS = 3600;

export function createApp(context: Context, modules: FeatureModule[]): Express {
  const { settings, integrations, logger, pool } = context;
  const app = express();
  app.set('trust proxy', settings.trustedProxyCount);
  app.set('etag', false);

  // Every route is on this one router: Express waits a turn of the event loop after each nested router that misses.
  const { router } = app;
  router.use(logRequests(logger));
  router.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  router.use(cors({ origin: settings.allowedOrigins, maxAge: PREFLIGHT_CACHE_SECONDS }));
  // A signed URL can be repeated, and each upload is written to disk before a duplicate is refused.
  router.put(FILE_ROUTE, limitAnonymousRate(context), integrations.storage.router);
  router.get(FILE_ROUTE, integrations.storage.router);
  for (const registerRoutes of modules.flatMap((module) => module.publicRouteGroups ?? []))
    registerRoutes(router, context);

  // A phone's HTTP cache would otherwise write decrypted responses to disk.
  router.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  router.get('/ready', async (_request, response) => {
    await pool.query('select 1');
    response.json({ isReady: true });
  });

  router.use(parseJsonBody);
  registerAuthRoutes(router, context);

  router.use(requireSession(context));
  router.use(limitRequestRate(settings.rateLimits.requestsPerMinute, (request) => request.userId));
  registerAccountRoutes(router, context);
  // Profile setup can upload an avatar.
  registerUploadRoutes(router, context);
  registerAvatarRoutes(router, context);

  router.use(requireProfile);
  for (const registerRoutes of modules.flatMap((module) => module.routeGroups))
    registerRoutes(router, context);
  const reportTargets = modules.flatMap((module) => module.reportTargets ?? []);
  registerReportRoutes(router, context, reportTargets);

  router.use((request) => {
    throw new NotFoundError('route', `${request.method} ${request.path}`);
  });
  router.use(createErrorHandler(logger));
  return app;
}
