import { Socket } from 'node:net';

/** The sockets of one process's connections to PostgreSQL. */
export interface DatabaseSockets {
  createSocket(): Socket;
  /** Fails every running query and closes every connection, as a restart of PostgreSQL does. */
  destroySockets(): void;
}

export function createDatabaseSockets(): DatabaseSockets {
  const openSockets = new Set<Socket>();

  return {
    createSocket() {
      const socket: Socket = new Socket().once('close', () => openSockets.delete(socket));
      openSockets.add(socket);
      return socket;
    },
    destroySockets: () => openSockets.forEach((socket) => socket.destroy()),
  };
}
