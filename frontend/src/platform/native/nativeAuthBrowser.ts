import { randomUUID } from 'expo-crypto';
import { authorize } from 'react-native-app-auth';
import type { AuthBrowser } from '../authentication';

const CONNECTION_TIMEOUT_SECONDS = 15;

// The library has no code for a closed browser. AppAuth's message is fixed on Android; on iOS it is
// localised, and always holds the error domain followed by OIDErrorCodeUserCanceledAuthorizationFlow (-3).
const CANCELLATION_MESSAGE_PATTERN = /User cancelled flow|org\.openid\.appauth\.general\D+3\b/;

function isCancellation(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const isConsentDeclined = 'code' in error && error.code === 'access_denied';
  return isConsentDeclined || CANCELLATION_MESSAGE_PATTERN.test(error.message);
}

export function createNativeAuthBrowser(apiUrl: string): AuthBrowser {
  return {
    async authorize({ issuer, clientId, redirectUrl }) {
      const nonce = randomUUID();
      try {
        const { idToken } = await authorize({
          issuer,
          clientId,
          redirectUrl,
          scopes: ['openid', 'profile'],
          usePKCE: true,
          additionalParameters: { nonce },
          connectionTimeoutSeconds: CONNECTION_TIMEOUT_SECONDS,
          // Families share phones: the provider's cookie must not sign the next person in as this member.
          iosPrefersEphemeralSession: true,
          androidPrefersEphemeralSession: true,
          // Only a debug build can have an http apiUrl.
          dangerouslyAllowInsecureHttpRequests: apiUrl.startsWith('http://'),
        });
        return { idToken, nonce };
      } catch (error) {
        if (isCancellation(error)) return null;
        throw error;
      }
    },
  };
}
