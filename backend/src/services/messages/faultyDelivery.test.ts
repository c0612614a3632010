import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@saanjh/contracts/durations';
import { expect, it, onTestFinished } from 'vitest';
import { createRandomGenerator } from '../../../dev/seededRandom';
import { startBackendProcess } from '../../../dev/testing/backendProcess';
import { startChatClient, type ChatClient } from '../../../dev/testing/chatClient';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { createTestGroup } from '../../../dev/testing/testChats';

const GROUP_COUNT = 5;
const CLIENTS_PER_GROUP = 4;
const MESSAGES_PER_CLIENT = 100;
const MESSAGES_PER_GROUP = CLIENTS_PER_GROUP * MESSAGES_PER_CLIENT;
const RESTART_AT_MESSAGE_COUNT = 800;
const DROPPED_SOCKET_PROBABILITY = 0.05;
const LOST_RESPONSE_PROBABILITY = 0.05;

const backend = await startTestBackend();

interface Member {
  userId: string;
  groupId: string;
  client: ChatClient;
}

function createRange(length: number): number[] {
  return Array.from({ length }, (_value, index) => index + 1);
}

/** Creates a group whose members connect to the two processes alternately. */
async function startGroup(firstApiUrl: string, secondApiUrl: string): Promise<Member[]> {
  const owner = await backend.createUser();
  const otherUsers = await Promise.all(createRange(CLIENTS_PER_GROUP - 1).map(() => backend.createUser()));
  const groupId = await createTestGroup(owner, otherUsers);
  return [owner, ...otherUsers].map((user, index) => ({
    userId: user.id,
    groupId,
    client: startChatClient(index % 2 === 0 ? firstApiUrl : secondApiUrl, user.session.accessToken, [
      groupId,
    ]),
  }));
}

async function sendWithFaults(
  { client, groupId }: Member,
  seed: string,
  onSent: () => Promise<void>,
): Promise<void> {
  const getRandom = createRandomGenerator(seed);
  for (const number of createRange(MESSAGES_PER_CLIENT)) {
    const id = randomUUID();
    if (getRandom() < DROPPED_SOCKET_PROBABILITY) client.dropSocket();
    // A client that lost a response sends the same request again.
    if (getRandom() < LOST_RESPONSE_PROBABILITY) await client.sendText(groupId, id, String(number));
    await client.sendText(groupId, id, String(number));
    await onSent();
  }
}

it(
  'delivers 2,000 messages once and in order through dropped sockets, lost responses and a crash',
  { timeout: 4 * MINUTE_MS },
  async () => {
    const [stableProcess, crashingProcess] = await Promise.all([
      startBackendProcess(backend.environment),
      startBackendProcess(backend.environment),
    ]);
    onTestFinished(stableProcess.kill);
    onTestFinished(crashingProcess.kill);
    const groups = await Promise.all(
      createRange(GROUP_COUNT).map(() => startGroup(stableProcess.apiUrl, crashingProcess.apiUrl)),
    );
    const members = groups.flat();
    for (const { client } of members) onTestFinished(client.stop);

    let sentCount = 0;
    async function countSentMessage(): Promise<void> {
      sentCount += 1;
      if (sentCount === RESTART_AT_MESSAGE_COUNT) await crashingProcess.restart();
    }
    await Promise.all(
      members.map((member, index) => sendWithFaults(member, `client-${index}`, countSentMessage)),
    );

    for (const { client, groupId } of members) {
      const messages = client.messagesByConversationId.get(groupId) ?? [];
      await expect
        .poll(() => messages.map((message) => message.sequenceNumber))
        .toEqual(createRange(MESSAGES_PER_GROUP));
      for (const sender of members.filter((member) => member.groupId === groupId)) {
        const bodies = messages
          .filter((message) => message.sender.id === sender.userId)
          .map((message) => Number(message.body));
        expect(bodies).toEqual(createRange(MESSAGES_PER_CLIENT));
      }
    }
  },
);
