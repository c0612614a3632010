import path from 'node:path';
import { FRONTEND_DIRECTORY } from './projectFiles.mjs';

const REPOSITORY_DIRECTORY = path.dirname(FRONTEND_DIRECTORY);
const MAX_BYTECODE_BYTES = 6_000_000;

function isDevModule(modulePath: string): boolean {
  const segments = path.relative(REPOSITORY_DIRECTORY, modulePath).split(path.sep);
  return segments.includes('dev') && !segments.includes('node_modules');
}

export function assertNoDevModules(modulePaths: string[]): void {
  const devModulePaths = modulePaths.filter(isDevModule);
  if (devModulePaths.length > 0) {
    throw new Error(`A release bundle must have no module from dev/; found ${devModulePaths.join(', ')}`);
  }
}

export function assertBytecodeSize(byteCount: number): void {
  if (byteCount >= MAX_BYTECODE_BYTES) {
    throw new Error(`Bytecode must be under ${MAX_BYTECODE_BYTES} bytes; received ${byteCount}`);
  }
}
