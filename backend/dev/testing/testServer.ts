import type { RequestListener } from 'node:http';
import { onTestFinished } from 'vitest';
import { startHttpServer, type RunningServer } from '../httpServer';

export interface TestServer extends RunningServer {
  /** The path and query of every request received so far. */
  requestedPaths: string[];
}

/** Starts a loopback server that stops when the current test ends. */
export async function startTestServer(listener: RequestListener): Promise<TestServer> {
  const requestedPaths: string[] = [];
  const server = await startHttpServer((request, response) => {
    requestedPaths.push(request.url ?? '');
    listener(request, response);
  });
  onTestFinished(server.stop);
  return { ...server, requestedPaths };
}

/** A test server that answers every request with `body`. */
export function serveContent(
  body: string | Buffer,
  headers: Record<string, string> = {},
): Promise<TestServer> {
  return startTestServer((_request, response) =>
    response.writeHead(200, { 'Content-Type': 'text/html', ...headers }).end(body),
  );
}
