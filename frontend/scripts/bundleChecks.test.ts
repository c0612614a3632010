import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { assertBytecodeSize, assertNoDevModules } from './bundleChecks.mjs';
import { FRONTEND_DIRECTORY } from './projectFiles.mjs';

describe('assertNoDevModules', () => {
  it.each(['dev/fakes/fakeDevice.ts', '../backend/dev/main.ts'])('rejects %s', (modulePath) => {
    expect(() => assertNoDevModules([path.join(FRONTEND_DIRECTORY, modulePath)])).toThrow(
      path.basename(modulePath),
    );
  });

  it.each(['src/platform/device.ts', '../node_modules/library/dev/index.js'])('accepts %s', (modulePath) => {
    expect(() => assertNoDevModules([path.join(FRONTEND_DIRECTORY, modulePath)])).not.toThrow();
  });
});

describe('assertBytecodeSize', () => {
  it('rejects 6 MB', () => {
    expect(() => assertBytecodeSize(6_000_000)).toThrow('6000000');
  });
});
