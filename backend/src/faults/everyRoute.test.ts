import type { Router } from 'express';
import { describe, expect, it } from 'vitest';
import { applyMalformation, listMalformations } from '../../dev/testing/routeTable/malformations';
import { PRIVATE_TEXT, PUBLIC_TEXT } from '../../dev/testing/routeTable/records';
import type { RouteAccess, RouteRequest, RouteRow } from '../../dev/testing/routeTable/routeRow';
import { ROUTE_TABLE } from '../../dev/testing/routeTable/routeTable';
import { createScenario } from '../../dev/testing/routeTable/scenario';
import { sendRouteRequest, type RouteResponse } from '../../dev/testing/routeTable/sendRequest';
import { UNLIMITED_RATES } from '../../dev/testing/temporaryBackend';
import { startTestBackend } from '../../dev/testing/testBackend';
import type { TestUser } from '../../dev/testing/testUser';
import { listRowsWithIds } from '../../dev/testing/userData';
import { createApp } from '../app';
import { MAX_JSON_BODY_BYTES } from '../middleware/jsonBody';
import { FEATURE_MODULES } from '../modules/featureModules';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
// A stream has already sent status 200 when it fails, so it reports the code in an event.
const INTERNAL_DETAIL_PATTERN = /internal_error|node_modules|\.ts:\d+|violates|syntax error/;

const backend = await startTestBackend({ environment: UNLIMITED_RATES });
const scenario = await createScenario(backend, await backend.createUser());

function listRoutes({ stack }: Router): string[] {
  return stack.flatMap(
    ({ route }) => route?.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`) ?? [],
  );
}

function selectRows(...accessLevels: RouteAccess[]): RouteRow[] {
  return ROUTE_TABLE.filter(([, access]) => accessLevels.includes(access));
}

const isRead = ([route]: RouteRow): boolean => route.startsWith('GET');
const isWrite = (row: RouteRow): boolean => !isRead(row);

function sendRequest(route: string, request: RouteRequest): Promise<RouteResponse> {
  return sendRouteRequest(backend.apiUrl, route, { caller: scenario.member, ...request });
}

async function createBlockedUser(): Promise<TestUser> {
  const user = await backend.createUser();
  await user.put(`/users/${scenario.member.id}/follow`).expect(204);
  await scenario.member.put(`/users/${user.id}/block`).expect(204);
  return user;
}

/** The stored rows that hold an id which `request` names. */
async function listAddressedRows({ params, body }: RouteRequest): Promise<string[]> {
  await backend.context.backgroundTasks.waitUntilIdle();
  return listRowsWithIds(
    backend,
    scenario.member.id,
    JSON.stringify([params, body]).match(UUID_PATTERN) ?? [],
  );
}

it('has a row in ROUTE_TABLE for every route', () => {
  const routes = listRoutes(createApp(backend.context, FEATURE_MODULES).router);

  expect(new Set(ROUTE_TABLE.map(([route]) => route))).toEqual(new Set(routes));
});

describe('a valid request', () => {
  it.each(ROUTE_TABLE)('succeeds at %s', async (route, _access, prepareRequest) => {
    const { status, text } = await sendRequest(route, await prepareRequest(scenario));

    expect(status, text).toBeLessThan(300);
  });
});

describe('a request with no token', () => {
  it.each(selectRows('member', 'unblocked', 'owner'))('gets 401 from %s', async (route) => {
    expect((await sendRequest(route, { caller: undefined })).status).toBe(401);
  });
});

describe.each([
  {
    name: 'another member',
    createCaller: () => backend.createUser(),
    deniedRows: selectRows('owner'),
    hiddenText: PRIVATE_TEXT,
  },
  {
    name: 'a blocked member',
    createCaller: createBlockedUser,
    deniedRows: selectRows('unblocked'),
    hiddenText: PUBLIC_TEXT,
  },
])('$name', ({ createCaller, deniedRows, hiddenText }) => {
  it.each(selectRows('member', 'unblocked').filter(isRead))(
    'reads no hidden text at %s',
    async (route, _access, prepareRequest) => {
      const request = { ...(await prepareRequest(scenario)), caller: await createCaller() };

      expect((await sendRequest(route, request)).text).not.toContain(hiddenText);
    },
  );

  it.each(deniedRows.filter(isRead))(
    'is refused, or gets an empty list, at %s',
    async (route, _access, prepareRequest) => {
      const request = { ...(await prepareRequest(scenario)), caller: await createCaller() };

      const { status, text } = await sendRequest(route, request);

      expect(status === 200 ? text : status).toBeOneOf([403, 404, '{"items":[],"nextCursor":null}']);
    },
  );

  // An idempotent deletion answers 204 whoever sends it, so the stored rows are compared rather than the status.
  it.each(deniedRows.filter(isWrite))(
    'changes and receives nothing at %s',
    async (route, _access, prepareRequest) => {
      const request = { ...(await prepareRequest(scenario)), caller: await createCaller() };
      const rowsBefore = await listAddressedRows(request);
      expect(rowsBefore).not.toEqual([]);

      const { status, text } = await sendRequest(route, request);

      expect(status).toBeLessThan(500);
      expect(text).not.toContain(hiddenText);
      expect(await listAddressedRows(request)).toEqual(rowsBefore);
    },
  );
});

describe('another member who repeats a write with its client id', () => {
  const CLIENT_ID_ROUTE =
    /^(PUT \/(journal|stories)\/|POST .*\/(posts|comments|statuses|reports|conversations|messages|letters|communities|groups|upload-url)$)/;

  it.each(ROUTE_TABLE.filter(([route]) => CLIENT_ID_ROUTE.test(route)))(
    'is refused at %s',
    async (route, _access, prepareRequest) => {
      const request = await prepareRequest(scenario);
      await sendRequest(route, request);

      const { status } = await sendRequest(route, { ...request, caller: await backend.createUser() });

      expect(status).toBeOneOf([403, 404, 409]);
    },
  );
});

describe('an oversized JSON body', () => {
  const body = Buffer.from(JSON.stringify({ text: 'x'.repeat(MAX_JSON_BODY_BYTES) }));
  // The signature of an upload URL sets its size; see limits.test.ts.
  const rows = ROUTE_TABLE.filter(isWrite).filter(([route]) => route !== 'PUT /files/*key');

  it.each(rows)('gets 413 from %s', async (route) => {
    expect((await sendRequest(route, { body })).status).toBe(413);
  });
});

describe('a malformed or extreme value', () => {
  it.each(ROUTE_TABLE)('causes no server error at %s', async (route, _access, prepareRequest) => {
    const failures: string[] = [];
    let request = await prepareRequest(scenario);

    for (const malformation of listMalformations(request)) {
      const { status, text } = await sendRequest(route, applyMalformation(request, malformation));
      if (status >= 500 || INTERNAL_DETAIL_PATTERN.test(text))
        failures.push(JSON.stringify(malformation).slice(0, 200));
      // A repeated write changes nothing, so the next value needs a new record.
      if (status < 300 && !route.startsWith('GET')) request = await prepareRequest(scenario);
    }

    expect(failures).toEqual([]);
  });
});
