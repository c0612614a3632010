import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import packageJson from '../package.json';
import { bundleBackend } from './bundleBackend';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));

function isDevelopmentModule(modulePath: string): boolean {
  const devPackageNames = Object.keys(packageJson.devDependencies);
  return (
    modulePath.startsWith('dev/') ||
    devPackageNames.some((name) => modulePath.includes(`node_modules/${name}/`))
  );
}

const modulePaths = await bundleBackend('src/main.ts', OUTPUT_DIRECTORY);
const developmentModules = modulePaths.filter(isDevelopmentModule);
if (developmentModules.length > 0) {
  await rm(OUTPUT_DIRECTORY, { recursive: true });
  throw new Error(`the build must not include development modules; found ${developmentModules.join(', ')}`);
}
console.log(`Built ${modulePaths.length} modules into ${OUTPUT_DIRECTORY}`);
