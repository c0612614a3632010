import { describe, expect, it, jest } from '@jest/globals';
import { authorize } from 'react-native-app-auth';
import { createNativeAuthBrowser } from './nativeAuthBrowser';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn(async () => ({ idToken: 'id-token' })) }));

const provider = {
  id: 'example',
  displayName: 'Example',
  issuer: 'https://issuer.test',
  clientId: 'saanjh',
  redirectUrl: 'app.saanjh:/oauth/callback',
};
const authBrowser = createNativeAuthBrowser('https://api.test');

describe('the auth browser', () => {
  it('returns the ID token with the nonce that it sent to the provider', async () => {
    const request = await authBrowser.authorize(provider);

    const sentNonce = jest.mocked(authorize).mock.lastCall?.[0].additionalParameters?.nonce;
    expect(request).toEqual({ idToken: 'id-token', nonce: sentNonce });
  });

  it('uses a new nonce for each attempt', async () => {
    const firstRequest = await authBrowser.authorize(provider);
    const secondRequest = await authBrowser.authorize(provider);

    expect(firstRequest?.nonce).not.toBe(secondRequest?.nonce);
  });

  it.each([
    ['Android', new Error('User cancelled flow')],
    ['iOS', new Error('The operation couldn’t be completed. (org.openid.appauth.general error -3.)')],
    ['iOS in Hindi', new Error('कार्रवाई पूरी नहीं हो सकी। (org.openid.appauth.general एरर -3।)')],
    ["the provider's consent page", Object.assign(new Error('Denied'), { code: 'access_denied' })],
  ])('resolves with null after a cancellation on %s', async (_source, error) => {
    jest.mocked(authorize).mockRejectedValueOnce(error);

    expect(await authBrowser.authorize(provider)).toBeNull();
  });

  it('rejects on any other AppAuth error', async () => {
    jest.mocked(authorize).mockRejectedValueOnce(new Error('(org.openid.appauth.general error -13.)'));

    await expect(authBrowser.authorize(provider)).rejects.toThrow('-13');
  });

  it.each([
    ['https://api.test', false],
    ['http://127.0.0.1:4000', true],
  ])('with apiUrl %s, allows an http issuer: %s', async (apiUrl, isAllowed) => {
    await createNativeAuthBrowser(apiUrl).authorize(provider);

    expect(jest.mocked(authorize).mock.lastCall?.[0].dangerouslyAllowInsecureHttpRequests).toBe(isAllowed);
  });
});
