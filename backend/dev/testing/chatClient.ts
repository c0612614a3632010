import { setTimeout as sleep } from 'node:timers/promises';
import { messagePageSchema, type Message } from '@saanjh/contracts/chat/messages';
import { REALTIME_PATH, serverEventSchema, type ServerEvent } from '@saanjh/contracts/realtime';
import { WebSocket } from 'ws';

const RETRY_DELAY_MS = 100;

export interface ChatClient {
  /** Each conversation's messages, in the order that this client accepted them. */
  messagesByConversationId: Map<string, Message[]>;
  /** Repeats the request until a response arrives. */
  sendText(conversationId: string, id: string, body: string): Promise<void>;
  dropSocket(): void;
  stop(): Promise<void>;
}

/** Follows the app's protocol: it retries sends, reconnects, and resyncs after every reconnect or sequence gap. */
export function startChatClient(apiUrl: string, accessToken: string, conversationIds: string[]): ChatClient {
  const messagesByConversationId = new Map(conversationIds.map((id): [string, Message[]] => [id, []]));
  let eventQueue = Promise.resolve();
  let isStopped = false;
  let socket = connectSocket();

  async function sendRequest(path: string, body?: object): Promise<unknown> {
    const headers = { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' };
    try {
      const response = await fetch(apiUrl + path, {
        method: body ? 'POST' : 'GET',
        headers,
        body: JSON.stringify(body),
      });
      return await response.json();
    } catch (error) {
      if (isStopped) throw error;
      await sleep(RETRY_DELAY_MS);
      return sendRequest(path, body);
    }
  }

  function getLastSequenceNumber(conversationId: string): number {
    return messagesByConversationId.get(conversationId)?.at(-1)?.sequenceNumber ?? 0;
  }

  async function resyncConversation(id: string): Promise<void> {
    const page = messagePageSchema.parse(
      await sendRequest(`/conversations/${id}/messages?after=${getLastSequenceNumber(id)}`),
    );
    messagesByConversationId.get(id)?.push(...page.items);
    if (page.nextCursor) await resyncConversation(id);
  }

  async function handleEvent(event: ServerEvent): Promise<void> {
    if (event.type === 'ready') await Promise.all(conversationIds.map(resyncConversation));
    if (event.type === 'conversation.changed') await resyncConversation(event.conversationId);
    if (event.type !== 'message.new') return;

    const { conversationId, sequenceNumber } = event.message;
    const expectedSequenceNumber = getLastSequenceNumber(conversationId) + 1;
    if (sequenceNumber === expectedSequenceNumber)
      messagesByConversationId.get(conversationId)?.push(event.message);
    if (sequenceNumber > expectedSequenceNumber) await resyncConversation(conversationId);
  }

  function connectSocket(): WebSocket {
    const newSocket = new WebSocket(apiUrl + REALTIME_PATH);
    newSocket.on('open', () => newSocket.send(JSON.stringify({ type: 'auth', accessToken })));
    newSocket.on('message', (frame) => {
      const event = serverEventSchema.parse(JSON.parse(frame.toString()));
      eventQueue = eventQueue.then(() => handleEvent(event));
    });
    newSocket.on('error', () => newSocket.terminate());
    newSocket.on('close', async () => {
      await sleep(RETRY_DELAY_MS);
      if (!isStopped) socket = connectSocket();
    });
    return newSocket;
  }

  return {
    messagesByConversationId,
    async sendText(conversationId, id, body) {
      await sendRequest(`/conversations/${conversationId}/messages`, { id, kind: 'text', body });
    },
    dropSocket: () => socket.terminate(),
    async stop() {
      isStopped = true;
      socket.terminate();
      await eventQueue;
    },
  };
}
