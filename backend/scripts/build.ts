import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import packageJson from '../package.json';

const BACKEND_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT_DIRECTORY = path.join(BACKEND_DIRECTORY, 'dist');

/** The bundle finds the worker and the migrations beside itself, as their importing modules do in src/. */
const ENTRY_POINTS = {
  main: 'src/main.ts',
  rotateKey: 'src/rotateKey.ts',
  'parseArticle.worker': 'src/integrations/pages/parseArticle.worker.js',
};

// The contracts are TypeScript source, so they are bundled. Every other dependency is loaded from node_modules.
const EXTERNAL_PACKAGES = Object.keys(packageJson.dependencies).filter(
  (name) => name !== '@saanjh/contracts',
);

function isDevelopmentModule(inputPath: string): boolean {
  const devPackageNames = Object.keys(packageJson.devDependencies);
  return (
    inputPath.startsWith('dev/') ||
    devPackageNames.some((name) => inputPath.includes(`node_modules/${name}/`))
  );
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
const { metafile } = await build({
  absWorkingDir: BACKEND_DIRECTORY,
  entryPoints: ENTRY_POINTS,
  outdir: OUTPUT_DIRECTORY,
  external: EXTERNAL_PACKAGES,
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20.19',
  sourcemap: true,
  metafile: true,
});

const developmentModules = Object.keys(metafile.inputs).filter(isDevelopmentModule);
if (developmentModules.length > 0) {
  await rm(OUTPUT_DIRECTORY, { recursive: true });
  throw new Error(`the build must not include development modules; found ${developmentModules.join(', ')}`);
}

await cp(path.join(BACKEND_DIRECTORY, 'src/db/migrations'), path.join(OUTPUT_DIRECTORY, 'migrations'), {
  recursive: true,
});
console.log(`Built ${Object.keys(metafile.inputs).length} modules into ${OUTPUT_DIRECTORY}`);
