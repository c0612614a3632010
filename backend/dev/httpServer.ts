import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { StartupError } from '../src/config/startupError';

export interface ListenAddress {
  host: string;
  /** 0 takes any free port. */
  port: number;
}

export interface RunningServer {
  url: string;
  address: AddressInfo;
  stop(): Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  { host, port }: ListenAddress = { host: '127.0.0.1', port: 0 },
): Promise<RunningServer> {
  const server = createServer(listener);
  await once(server.listen(port, host), 'listening').catch((error: Error) => {
    throw new StartupError(
      `Cannot start a development server (${error.message}). Set DEV_CONTROL_PORT to another port.`,
    );
  });
  const address = server.address() as AddressInfo;
  return {
    url: `http://${host}:${address.port}`,
    address,
    async stop() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
