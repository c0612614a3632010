import { fileURLToPath } from 'node:url';
import { createServer } from 'vite';
import { DEV_SETTINGS } from '../backend/dev/devSettings';
import { startSeededBackend } from '../backend/dev/startSeededBackend';
import { exitOnStartupError, StartupError } from '../backend/src/config/startupError';
import { stopOnSignal } from '../backend/src/shutdown';

const backend = await startSeededBackend().catch(exitOnStartupError);

Object.assign(process.env, { VITE_API_URL: backend.apiUrl, VITE_CONTROL_URL: backend.controlUrl });
const preview = await createServer({
  configFile: fileURLToPath(new URL('../frontend/dev/vite.config.mts', import.meta.url)),
  server: { host: '127.0.0.1', port: DEV_SETTINGS.PREVIEW_PORT, strictPort: true },
});
await preview
  .listen()
  .catch((error: Error) =>
    exitOnStartupError(new StartupError(`${error.message}. Set PREVIEW_PORT to another port.`)),
  );
console.log(
  `\nOpen http://127.0.0.1:${DEV_SETTINGS.PREVIEW_PORT} and sign in as Meera Iyer. Ctrl-C stops everything.`,
);

stopOnSignal(async () => {
  await Promise.all([preview.close(), backend.stop()]);
});
