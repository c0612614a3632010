import { expect, it, vi } from 'vitest';
import { startTestBackend } from '../../dev/testing/testBackend';

const backend = await startTestBackend();
const user = await backend.createUser();

function waitForLogLine(route: string): Promise<string> {
  return vi.waitUntil(() => backend.logLines.find((line) => line.includes(route)));
}

it('logs the method, route pattern and status of a request', async () => {
  await user.get('/hashtags/monsoon/posts');

  const line = await waitForLogLine('/hashtags/:name/posts');

  expect(JSON.parse(line)).toMatchObject({ method: 'GET', statusCode: 200, msg: 'Request completed' });
});

it('omits the query string', async () => {
  await user.get('/search/posts?query=zanzibar');

  expect(await waitForLogLine('/search/posts')).not.toContain('zanzibar');
});
