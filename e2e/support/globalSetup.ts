import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { build } from 'vite';
import { startHttpServer } from '../../backend/dev/httpServer';

/** Builds the preview once, and serves it to every worker at `PREVIEW_URL`. */
export default async function servePreview(): Promise<() => Promise<void>> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'saanjh-preview-'));
  const configFile = fileURLToPath(new URL('../../frontend/dev/vite.config.mts', import.meta.url));
  await build({ configFile, build: { outDir: outputDirectory } });
  const server = await startHttpServer(express().use(express.static(outputDirectory)));
  process.env.PREVIEW_URL = server.url;

  return async () => {
    await server.stop();
    await rm(outputDirectory, { recursive: true });
  };
}
