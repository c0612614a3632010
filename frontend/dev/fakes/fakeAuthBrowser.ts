import { z } from 'zod';
import type { AuthBrowser } from '../../src/platform/authentication';

const REDIRECT_URL = `${location.origin}/oauth-callback.html`;

/** Shows the provider's page over the app. public/oauth-callback.html posts the redirect's query back. */
function readAuthorizationCode(authorizationUrl: string): Promise<string> {
  return new Promise((resolve) => {
    const frame = Object.assign(document.createElement('iframe'), {
      src: authorizationUrl,
      title: 'Sign-in provider',
      className: 'system-overlay',
    });
    window.addEventListener('message', (event) => {
      if (event.source !== frame.contentWindow) return;
      frame.remove();
      resolve(new URLSearchParams(event.data).get('code') ?? '');
    });
    document.body.append(frame);
  });
}

/** The authorization code flow with PKCE, against the development issuer. */
export const fakeAuthBrowser: AuthBrowser = {
  async authorize({ issuer, clientId }) {
    const nonce = crypto.randomUUID();
    const verifier = crypto.randomUUID() + crypto.randomUUID();
    const challenge = z.util.uint8ArrayToBase64url(
      new Uint8Array(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(verifier))),
    );
    const client = { client_id: clientId, redirect_uri: REDIRECT_URL };
    const query = new URLSearchParams({
      ...client,
      response_type: 'code',
      scope: 'openid profile',
      nonce,
      code_challenge: challenge,
      code_challenge_method: 'S256',
    });
    const code = await readAuthorizationCode(`${issuer}/authorize?${query}`);
    const body = new URLSearchParams({
      ...client,
      grant_type: 'authorization_code',
      code,
      code_verifier: verifier,
    });
    const tokens = await (await fetch(`${issuer}/token`, { method: 'POST', body })).json();
    return { idToken: tokens.id_token, nonce };
  },
};
