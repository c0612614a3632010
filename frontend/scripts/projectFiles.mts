import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const FRONTEND_DIRECTORY = path.resolve(import.meta.dirname, '..');

/** A relative `filePath` starts at frontend/. */
export function readProjectFile(filePath: string): string {
  return readFileSync(path.resolve(FRONTEND_DIRECTORY, filePath), 'utf8');
}

export function writeProjectFile(filePath: string, content: string | Buffer): void {
  const absolutePath = path.resolve(FRONTEND_DIRECTORY, filePath);
  mkdirSync(path.dirname(absolutePath), { recursive: true });
  writeFileSync(absolutePath, content);
}
