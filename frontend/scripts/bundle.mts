// Builds the release bundles into build/bundles/, with the options that Xcode and Gradle pass.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { assertBytecodeSize, assertNoDevModules } from './bundleChecks.mjs';
import { FRONTEND_DIRECTORY, readProjectFile } from './projectFiles.mjs';

const require = createRequire(import.meta.url);

/** These bundles are checked and never shipped, so they build without a deployed backend. */
const FALLBACK_API_URL = 'https://api.saanjh.invalid';

const HERMES_FLAGS = ['-O', '-output-source-map', '-fstrip-function-names', '-fno-inline'];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the paths of the bundled modules. */
function runMetro(platform: string, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  const options = {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    '--minify': 'false',
    '--bundle-output': bundlePath,
    '--sourcemap-output': sourceMapPath,
    '--assets-dest': path.dirname(bundlePath),
  };
  const cliPath = path.resolve(require.resolve('react-native/package.json'), '../cli.js');
  execFileSync(process.execPath, [cliPath, 'bundle', ...Object.entries(options).flat()], {
    cwd: FRONTEND_DIRECTORY,
    env: { SAANJH_API_URL: FALLBACK_API_URL, ...process.env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return JSON.parse(readProjectFile(sourceMapPath)).sources;
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) throw new Error(`hermes-compiler has no binary for platform ${process.platform}`);
  // The compiler is React Native's own dependency, so it matches the runtime's bytecode version.
  const compilerManifestPath = createRequire(require.resolve('react-native/package.json')).resolve(
    'hermes-compiler/package.json',
  );
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.resolve(compilerManifestPath, '../hermesc', hermescPath),
    ['-emit-binary', '-w', ...HERMES_FLAGS, '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  return statSync(bytecodePath).size;
}

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(FRONTEND_DIRECTORY, 'build/bundles', platform, 'index.bundle');
  mkdirSync(path.dirname(bundlePath), { recursive: true });

  const modulePaths = runMetro(platform, bundlePath);
  assertNoDevModules(modulePaths);

  const byteCount = compileBytecode(bundlePath);
  console.log(`${platform}: ${modulePaths.length} modules, ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);
  assertBytecodeSize(byteCount);
}
