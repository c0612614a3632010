import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import packageJson from '../package.json';

const BACKEND_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

// The contracts are TypeScript source, so they are bundled. Every other dependency is loaded from node_modules.
const EXTERNAL_PACKAGES = Object.keys(packageJson.dependencies).filter(
  (name) => name !== '@saanjh/contracts',
);

/** Replaces `outputDirectory` with a build whose main.js runs `mainPath`, and returns the paths of its modules. */
export async function bundleBackend(mainPath: string, outputDirectory: string): Promise<string[]> {
  await rm(outputDirectory, { recursive: true, force: true });
  // The bundle finds the worker and the migrations beside itself, as their importing modules do in src/.
  const { metafile } = await build({
    absWorkingDir: BACKEND_DIRECTORY,
    entryPoints: {
      main: mainPath,
      rotateKey: 'src/rotateKey.ts',
      'parseArticle.worker': 'src/integrations/pages/parseArticle.worker.js',
    },
    outdir: outputDirectory,
    external: EXTERNAL_PACKAGES,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20.19',
    sourcemap: true,
    metafile: true,
  });
  await cp(path.join(BACKEND_DIRECTORY, 'src/db/migrations'), path.join(outputDirectory, 'migrations'), {
    recursive: true,
  });
  return Object.keys(metafile.inputs);
}
