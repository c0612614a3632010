import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';

const USAGE = `Usage: npm run screenshots -- <output_directory> [file filter…] [--grep <title>] [--variant <variant>]…
A variant joins any of a theme, a language, a width and a text scale with hyphens, as in dusk, ur or ta-320-2x.`;

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: {
    grep: { type: 'string', default: '.' },
    variant: { type: 'string', multiple: true, default: [] },
  },
});
const [outputDirectory, ...fileFilters] = positionals;
if (!outputDirectory) {
  console.error(USAGE);
  process.exit(1);
}

const { status } = spawnSync(
  'playwright',
  ['test', '--config=e2e', '--project=screenshots', `--grep=${values.grep}`, ...fileFilters],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOT_DIRECTORY: path.resolve(process.env.INIT_CWD ?? '.', outputDirectory),
      SCREENSHOT_VARIANTS: values.variant.join(','),
    },
  },
);
process.exit(status ?? 1);
