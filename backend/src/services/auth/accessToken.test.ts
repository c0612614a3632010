import { MINUTE_MS } from '@saanjh/contracts/durations';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createAccessTokenCodec } from './accessToken';

afterEach(() => vi.useRealTimers());

describe('readSessionId', () => {
  it('rejects a token that it verified earlier once the token has expired', async () => {
    const codec = await createAccessTokenCodec('secret');
    const accessToken = await codec.createToken('session');
    await codec.readSessionId(accessToken);

    vi.setSystemTime(Date.now() + 15 * MINUTE_MS);

    await expect(codec.readSessionId(accessToken)).rejects.toThrow('invalid or expired');
  });
});
