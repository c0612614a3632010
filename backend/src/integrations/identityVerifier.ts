import type { AuthProvider, SignInRequest } from '@saanjh/contracts/account/auth';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { UnauthorizedError, UpstreamError } from '../errors';

const PROVIDER_TIMEOUT_MS = 5000;
const CLOCK_TOLERANCE_SECONDS = 60;

const discoveryDocumentSchema = z.object({ jwks_uri: z.url() });
const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  azp: z.string().optional(),
  name: z.string().catch(''),
});

// Every other jose error describes the token itself.
const KEY_SET_ERROR_CODES = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

export interface Identity {
  subject: string;
  name: string;
}

export interface IdentityVerifier {
  /** Checks the signature, issuer, audience, expiry and nonce of an OpenID Connect ID token. */
  verifyIdToken(provider: AuthProvider, request: SignInRequest): Promise<Identity>;
}

export function createIdentityVerifier(): IdentityVerifier {
  const keySetsByIssuer = new Map<string, JWTVerifyGetKey>();

  async function discoverKeySet(issuer: string): Promise<JWTVerifyGetKey> {
    const response = await fetch(`${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`, {
      signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
    });
    const document = discoveryDocumentSchema.parse(await response.json());
    const keySet = createRemoteJWKSet(new URL(document.jwks_uri), { timeoutDuration: PROVIDER_TIMEOUT_MS });
    keySetsByIssuer.set(issuer, keySet);
    return keySet;
  }

  async function getVerifiedPayload(
    { id, issuer, clientId }: AuthProvider,
    idToken: string,
  ): Promise<unknown> {
    try {
      const keySet = keySetsByIssuer.get(issuer) ?? (await discoverKeySet(issuer));
      const { payload } = await jwtVerify(idToken, keySet, {
        issuer,
        audience: clientId,
        requiredClaims: ['exp'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return payload;
    } catch (cause) {
      if (cause instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(cause.code)) {
        throw new UnauthorizedError(`idToken failed verification (${cause.code})`, 'sign_in_rejected');
      }
      throw new UpstreamError('provider_unavailable', `signing keys of provider ${id} are unavailable`, {
        cause,
      });
    }
  }

  return {
    async verifyIdToken(provider, { idToken, nonce }) {
      const claims = claimsSchema.safeParse(await getVerifiedPayload(provider, idToken)).data;
      if (claims?.nonce !== nonce)
        throw new UnauthorizedError('idToken must have a subject and a matching nonce', 'sign_in_rejected');
      // An issuer can list several of its clients in `aud`. `azp` names the one that received the token.
      if (claims.azp !== undefined && claims.azp !== provider.clientId)
        throw new UnauthorizedError(`azp of idToken must be ${provider.clientId}`, 'sign_in_rejected');
      return { subject: claims.sub, name: claims.name };
    },
  };
}
