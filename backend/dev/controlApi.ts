import { timestampSchema } from '@saanjh/contracts/common';
import cors from 'cors';
import express, { type Express } from 'express';
import { z } from 'zod';
import { createErrorHandler } from '../src/middleware/errorHandler';
import { fakeServiceSchema, faultSchema } from './fakes/fakeState';
import { indexPage, webPageSchema } from './fakes/search/pageIndex';
import type { DevControls } from './startDevBackend';
import { signInTestLogin, testLoginSchema } from './testLogins';

/** Lets the preview's panel and browser tests sign in, move the clock and script the fakes. */
export function createControlApi({ context, fakes, fakeServiceNames, setCurrentTime }: DevControls): Express {
  const app = express().use(
    cors({ origin: context.settings.allowedOrigins }),
    express.json({ limit: '50mb' }),
  );

  app.post('/logins', async (request, response) => {
    response.json(await signInTestLogin(context, testLoginSchema.parse(request.body)));
  });

  app.get('/clock', (_request, response) => {
    response.json({ now: context.clock.getCurrentTime() });
  });

  app.put('/clock', async (request, response) => {
    const { now } = z.object({ now: timestampSchema }).parse(request.body);
    await setCurrentTime(new Date(now));
    response.json({ now });
  });

  app.put('/model/next-response', (request, response) => {
    fakes.state.nextModelResponse = z.object({ text: z.string() }).parse(request.body).text;
    response.json({});
  });

  app.put('/search/pages', (request, response) => {
    fakes.state.searchPages = z
      .object({ pages: z.array(webPageSchema) })
      .parse(request.body)
      .pages.map(indexPage);
    response.json({});
  });

  app.put('/faults', (request, response) => {
    fakes.state.faults = z.partialRecord(fakeServiceSchema, faultSchema).parse(request.body);
    response.json({});
  });

  app.get('/requests', (_request, response) => {
    response.json({ items: fakes.state.requests });
  });

  app.get('/fakes', (_request, response) => {
    response.json({ items: fakeServiceNames });
  });

  return app.use(createErrorHandler(context.logger));
}
