import { refreshRequestSchema, signInRequestSchema, type AppConfig } from '@saanjh/contracts/account/auth';
import type { Router } from 'express';
import type { Context } from '../../context';
import { limitAnonymousRate } from '../../middleware/rateLimits';
import { refreshSession, signOut } from './session.service';
import { signInWithProvider } from './signIn.service';

/** The routes that take no access token. */
export function registerAuthRoutes(router: Router, context: Context): void {
  const { authProviders, supportEmail } = context.settings;
  router.use(['/config', '/auth'], limitAnonymousRate(context));

  router.get('/config', (_request, response) => {
    const hasTranscription = context.integrations.transcriber !== null;
    response.json({ providers: authProviders, supportEmail, hasTranscription } satisfies AppConfig);
  });

  router.post('/auth/refresh', async (request, response) => {
    response.json(await refreshSession(context, refreshRequestSchema.parse(request.body).refreshToken));
  });

  router.post('/auth/sign-out', async (request, response) => {
    await signOut(context, refreshRequestSchema.parse(request.body).refreshToken);
    response.status(204).end();
  });

  router.post('/auth/:providerId', async (request, response) => {
    response.json(
      await signInWithProvider(context, request.params.providerId, signInRequestSchema.parse(request.body)),
    );
  });
}
