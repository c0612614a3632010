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
import { createAccountRouter } from './services/account/account.routes';
import { createAuthRouter } from './services/auth/auth.routes';
import { createUploadRouter } from './services/media/upload.routes';
import { createAvatarRouter } from './services/profiles/avatar.routes';
import { createReportRouter } from './services/reports/report.routes';

const PREFLIGHT_CACHE_SECONDS = 3600;

export function createApp(context: Context, modules: FeatureModule[]): Express {
  const { settings, integrations, logger, pool } = context;
  const app = express();
  app.set('trust proxy', settings.trustedProxyCount);
  app.set('etag', false);

  app.use(logRequests(logger));
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(cors({ origin: settings.allowedOrigins, maxAge: PREFLIGHT_CACHE_SECONDS }));
  // A signed URL can be repeated, and each upload is written to disk before a duplicate is refused.
  app.put(FILE_ROUTE, limitAnonymousRate(context));
  app.use(integrations.storage.router);
  for (const router of modules.flatMap((module) => module.createPublicRouters?.(context) ?? []))
    app.use(router);

  // A phone's HTTP cache would otherwise write decrypted responses to disk.
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.get('/ready', async (_request, response) => {
    await pool.query('select 1');
    response.json({ isReady: true });
  });

  app.use(parseJsonBody);
  app.use(createAuthRouter(context));

  app.use(requireSession(context));
  app.use(limitRequestRate(settings.rateLimits.requestsPerMinute, (request) => request.userId));
  app.use(createAccountRouter(context));
  // Profile setup can upload an avatar.
  app.use(createUploadRouter(context), createAvatarRouter(context));

  app.use(requireProfile);
  for (const router of modules.flatMap((module) => module.createRouters(context))) app.use(router);
  const reportTargets = modules.flatMap((module) => module.reportTargets ?? []);
  app.use(createReportRouter(context, reportTargets));

  app.use((request) => {
    throw new NotFoundError('route', `${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
