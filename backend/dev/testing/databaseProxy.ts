import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';
import { onTestFinished } from 'vitest';

const HOST = '127.0.0.1';

export interface DatabaseProxy {
  databaseUrl: string;
  /** Stops forwarding on the open connections without closing them, as a failover does. New ones work. */
  stallConnections(): void;
}

/** Starts a loopback proxy for `databaseUrl` that stops when the current test ends. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { host, port } = new pg.Client(databaseUrl);
  const sockets: Socket[] = [];

  function forwardData(source: Socket, destination: Socket): void {
    sockets.push(source);
    source.on('error', () => destination.destroy()).pipe(destination);
  }

  const server = createServer((clientSocket) => {
    const serverSocket = connect(port, host);
    forwardData(clientSocket, serverSocket);
    forwardData(serverSocket, clientSocket);
  });
  await once(server.listen(0, HOST), 'listening');
  onTestFinished(() => {
    sockets.forEach((socket) => socket.destroy());
    server.close();
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `${HOST}:${(server.address() as AddressInfo).port}`;
  return {
    databaseUrl: proxyUrl.href,
    stallConnections: () => sockets.forEach((socket) => socket.unpipe()),
  };
}
