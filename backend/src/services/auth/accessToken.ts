import { subtle } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { deriveKey } from '../../encryption/envelope';
import { UnauthorizedError } from '../../errors';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME = '15 minutes';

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
  return {
    createToken: (sessionId) =>
      new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setIssuedAt()
        .setExpirationTime(ACCESS_TOKEN_LIFETIME)
        .sign(key),
    async readSessionId(accessToken) {
      try {
        return (await jwtVerify<{ sid: string }>(accessToken, key, { algorithms: [ALGORITHM] })).payload.sid;
      } catch {
        throw new UnauthorizedError('access token is invalid or expired');
      }
    },
  };
}
