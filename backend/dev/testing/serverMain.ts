import { runServer } from '../../src/runServer';

// The production server, except that it fetches the fake search engine's pages and answers the browser preview.
const searchUrl = new URL(String(process.env.SEARCH_URL));
await runServer({
  isAddressAllowed: (address, port) => `${address}:${port}` === searchUrl.host,
  allowedOrigins: [/^http:\/\/127\.0\.0\.1:\d+$/],
});
