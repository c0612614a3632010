import { exitOnStartupError } from '../src/config/startupError';
import { stopOnSignal } from '../src/shutdown';
import { startSeededBackend } from './startSeededBackend';

const backend = await startSeededBackend().catch(exitOnStartupError);
stopOnSignal(backend.stop);
