import { afterEach, describe, expect, it, jest } from '@jest/globals';
import type { AppConfig, SignInResponse } from '@saanjh/contracts/account/auth';
import type { Account } from '@saanjh/contracts/account/users';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { signOut } from './src/services/session/authentication';

jest.mock('react-native-app-auth', () => ({ authorize: async () => ({ idToken: 'id-token' }) }));
jest.useFakeTimers();

const USER_ID = '7b0f6a52-3c1d-4e8a-9f27-5d6c4b3a2e10';
const WAIT_OPTIONS = { timeout: 30_000 };

const RESPONSE_BODIES: Record<string, AppConfig | SignInResponse | Account> = {
  '/config': {
    providers: [
      {
        id: 'example',
        displayName: 'Example',
        issuer: 'https://issuer.test',
        clientId: 'saanjh',
        redirectUrl: 'app.saanjh:/oauth/callback',
      },
    ],
    supportEmail: 'help@example.test',
    hasTranscription: false,
  },
  '/auth/example': { userId: USER_ID, accessToken: 'access', refreshToken: 'refresh', isNew: false },
  '/me': {
    id: USER_ID,
    handle: 'meera',
    displayName: 'Meera Iyer',
    avatarUrl: null,
    bio: '',
    appLanguage: 'en',
    vibeLanguage: null,
    themeId: 'system',
    memoryEnabled: false,
    lock: null,
    timeZone: 'Asia/Kolkata',
    createdAt: '2027-01-01T00:00:00.000Z',
  },
};

// Every other request fails as unreachable, and the socket never opens.
axios.defaults.adapter = async (config) => {
  const data = RESPONSE_BODIES[String(config.url)];
  if (!data) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  return { data, status: 200, statusText: 'OK', headers: {}, config };
};
Object.assign(globalThis, { WebSocket: jest.fn(() => ({ close: jest.fn() })) });

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('./index');
const [registeredName, getRootComponent] = registerComponent.mock.lastCall ?? [];

function launchApp() {
  if (!getRootComponent) throw new Error('index.js registered no component');
  const Root = getRootComponent();
  render(<Root />);
  return screen.findByText('Continue with Example', {}, WAIT_OPTIONS);
}

describe('the phone entry point', () => {
  it('registers the component that the native projects start', () => {
    expect(registeredName).toBe('Saanjh');
  });

  it('replaces the splash screen with the sign-in screen', async () => {
    await launchApp();

    expect(BootSplash.hide).toHaveBeenCalled();
  });
});

describe('after sign-in', () => {
  afterEach(() => act(signOut));

  it.each(['Home', 'Discover', 'Vibe', 'Chronicle', 'Chats'])('renders the %s tab', async (name) => {
    fireEvent.press(await launchApp());

    fireEvent.press(await screen.findByRole('tab', { name }, WAIT_OPTIONS));

    expect(await screen.findAllByRole('tab', { name, selected: true }, WAIT_OPTIONS)).not.toHaveLength(0);
  });
});
