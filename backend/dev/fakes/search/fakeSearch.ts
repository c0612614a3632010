import express, { type Express } from 'express';
import { drawLandscape } from '../../illustrations';
import { recordAndApplyFault, type FakeState } from '../fakeState';
import { searchPages } from './pageIndex';

const FIGURE_SIZE = { width: 960, height: 640 };

/** Answers in SearXNG's JSON format, and serves the pages that it finds with their pictures. */
export function createFakeSearch(state: FakeState): Express {
  const app = express();

  app.post('/search', express.urlencoded(), recordAndApplyFault(state, 'search'), (request, response) => {
    const { q: query, format } = request.body as { q: string; format?: string };
    if (format !== 'json') {
      response.sendStatus(403);
      return;
    }
    const results = searchPages(state.searchPages, query).map(({ title, slug }) => ({
      title,
      url: `http://${request.host}/pages/${encodeURIComponent(slug)}`,
    }));
    response.json({ query, results, unresponsive_engines: [] });
  });

  app.get('/pages/:slug', (request, response) => {
    const page = state.searchPages.find(({ slug }) => slug === request.params.slug);
    if (page) response.send(page.html);
    else response.sendStatus(404);
  });

  app.get('/figures/:scene.jpg', async (request, response) => {
    response.type('jpeg').send(await drawLandscape(request.params.scene, FIGURE_SIZE));
  });

  return app;
}
