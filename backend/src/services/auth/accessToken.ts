import { subtle } from 'node:crypto';
import { SECOND_MS } from '@saanjh/contracts/durations';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { deriveKey } from '../../encryption/envelope';
import { UnauthorizedError } from '../../errors';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME = '15 minutes';
const MAX_CACHED_TOKEN_COUNT = 10_000;

interface Claims {
  sid: string;
  exp: number;
}

export interface AccessTokenCodec {
  createToken(sessionId: string): Promise<string>;
  /** Throws 401 unless `accessToken` is authentic and has not expired. */
  readSessionId(accessToken: string): Promise<string>;
}

export async function createAccessTokenCodec(tokenSecret: string): Promise<AccessTokenCodec> {
  const keyBytes = new Uint8Array(deriveKey(tokenSecret, 'access-tokens'));
  const key = await subtle.importKey('raw', keyBytes, { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
  // Web Crypto verifies on the thread pool, which takes about a tenth of the CPU time of a small request.
  const claimsByVerifiedToken = new LRUCache<string, Claims>({ max: MAX_CACHED_TOKEN_COUNT });

  return {
    createToken: (sessionId) =>
      new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setIssuedAt()
        .setExpirationTime(ACCESS_TOKEN_LIFETIME)
        .sign(key),
    async readSessionId(accessToken) {
      const claims = claimsByVerifiedToken.get(accessToken);
      if (claims && claims.exp * SECOND_MS > Date.now()) return claims.sid;
      try {
        const { payload } = await jwtVerify<Claims>(accessToken, key, { algorithms: [ALGORITHM] });
        claimsByVerifiedToken.set(accessToken, payload);
        return payload.sid;
      } catch {
        throw new UnauthorizedError('access token is invalid or expired');
      }
    },
  };
}
