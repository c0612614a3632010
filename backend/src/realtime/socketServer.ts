import type { Server } from 'node:http';
import {
  clientEventSchema,
  HEARTBEAT_INTERVAL_MS,
  REALTIME_PATH,
  UNAUTHORIZED_CLOSE_CODE,
  type ClientEvent,
  type ServerEvent,
} from '@saanjh/contracts/realtime';
import { WebSocketServer, type WebSocket } from 'ws';
import { ZodError } from 'zod';
import type { Context } from '../context';
import { UnauthorizedError } from '../errors';
import type { FeatureModule } from '../modules/featureModule';
import { authenticateAccessToken, type ActiveSession } from '../services/auth/session.service';
import { BUS_RECONNECTED_TOPIC } from './eventBus';
import { SESSION_ENDED_TOPIC, USER_EVENT_TOPIC, type SessionEnded, type UserEvent } from './userEvents';

export const MAX_FRAME_BYTES = 4096;
export const MAX_FRAMES_PER_HEARTBEAT = 2500;
export const MAX_SOCKETS_PER_USER = 20;
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;
const AUTHENTICATION_TIMEOUT_MS = 10_000;

// RFC 6455 close codes.
export const POLICY_VIOLATION = 1008;
const INTERNAL_ERROR = 1011;
export const SERVICE_RESTART = 1012;

interface Connection {
  socket: WebSocket;
  session?: ActiveSession;
  hasAnsweredPing: boolean;
  frameCount: number;
}

export function startSocketServer(
  context: Context,
  httpServer: Server,
  modules: FeatureModule[],
): { stop(): void } {
  const server = new WebSocketServer({ noServer: true, path: REALTIME_PATH, maxPayload: MAX_FRAME_BYTES });
  const connections = new Set<Connection>();
  const connectionsByUserId = new Map<string, Set<Connection>>();

  function sendEvent({ socket }: Connection, event: ServerEvent): void {
    // A client that stops reading would otherwise grow this process's memory; it resyncs after reconnecting.
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(JSON.stringify(event));
  }

  async function authenticateConnection(connection: Connection, event: ClientEvent): Promise<void> {
    if (event.type !== 'auth')
      throw new UnauthorizedError(`first frame must be auth; received ${event.type}`);
    const session = await authenticateAccessToken(context, event.accessToken);
    if (!connections.has(connection) || connection.session) return;
    const userConnections = connectionsByUserId.get(session.userId) ?? new Set();
    // Each socket has its own frame limit, so more sockets would multiply it.
    if (userConnections.size >= MAX_SOCKETS_PER_USER) return connection.socket.close(POLICY_VIOLATION);
    connection.session = session;
    connectionsByUserId.set(session.userId, userConnections.add(connection));
    sendEvent(connection, { type: 'ready' });
  }

  async function handleFrame(connection: Connection, frame: string): Promise<void> {
    connection.frameCount += 1;
    if (connection.frameCount > MAX_FRAMES_PER_HEARTBEAT) return connection.socket.close(POLICY_VIOLATION);
    const event = clientEventSchema.parse(JSON.parse(frame));
    if (!connection.session) return authenticateConnection(connection, event);
    if (event.type === 'ping') return sendEvent(connection, { type: 'pong' });
    for (const module of modules) await module.handleClientEvent?.(context, connection.session.userId, event);
  }

  function closeAfterError({ socket }: Connection, error: unknown): void {
    if (error instanceof UnauthorizedError) return socket.close(UNAUTHORIZED_CLOSE_CODE);
    if (error instanceof ZodError || error instanceof SyntaxError) return socket.close(POLICY_VIOLATION);
    context.logger.error({ err: error }, 'Handling a socket frame failed');
    socket.close(INTERNAL_ERROR);
  }

  function removeConnection(connection: Connection): void {
    connections.delete(connection);
    if (!connection.session) return;
    const userConnections = connectionsByUserId.get(connection.session.userId);
    userConnections?.delete(connection);
    if (userConnections?.size === 0) connectionsByUserId.delete(connection.session.userId);
  }

  function acceptSocket(socket: WebSocket): void {
    const connection: Connection = { socket, hasAnsweredPing: true, frameCount: 0 };
    connections.add(connection);
    setTimeout(() => {
      if (!connection.session) socket.terminate();
    }, AUTHENTICATION_TIMEOUT_MS).unref();

    socket.on('message', (data) => {
      handleFrame(connection, data.toString()).catch((error: unknown) => closeAfterError(connection, error));
    });
    socket.on('pong', () => (connection.hasAnsweredPing = true));
    socket.on('error', (error) => context.logger.debug({ err: error }, 'Socket failed'));
    socket.on('close', () => removeConnection(connection));
  }

  httpServer.on('upgrade', (request, socket, head) =>
    server.handleUpgrade(request, socket, head, acceptSocket),
  );

  const heartbeatTimer = setInterval(() => {
    for (const connection of connections) {
      if (connection.hasAnsweredPing) connection.socket.ping();
      else connection.socket.terminate();
      connection.hasAnsweredPing = false;
      connection.frameCount = 0;
    }
  }, HEARTBEAT_INTERVAL_MS);

  context.eventBus.subscribe<UserEvent>(USER_EVENT_TOPIC, ({ userIds, event }) => {
    for (const userId of userIds)
      connectionsByUserId.get(userId)?.forEach((connection) => sendEvent(connection, event));
  });
  context.eventBus.subscribe<SessionEnded>(SESSION_ENDED_TOPIC, ({ userId, sessionId }) => {
    connectionsByUserId.get(userId)?.forEach(({ socket, session }) => {
      if (sessionId === undefined || sessionId === session?.sessionId) socket.close(UNAUTHORIZED_CLOSE_CODE);
    });
  });
  // Clients resync after a reconnect, which recovers the events that this process missed.
  context.eventBus.subscribe(BUS_RECONNECTED_TOPIC, () => {
    connections.forEach(({ socket }) => socket.close(SERVICE_RESTART));
  });

  return {
    stop() {
      clearInterval(heartbeatTimer);
      connections.forEach(({ socket }) => socket.terminate());
      server.close();
    },
  };
}
