import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { AccessibilityInfo, AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { API_RESPONSES } from './dev/jest/apiResponses';
import { listStrayStrings } from './dev/jest/strayStrings';
import { signOut } from './src/services/session/authentication';

jest.mock('react-native-app-auth', () => ({ authorize: async () => ({ idToken: 'id-token' }) }));
jest.useFakeTimers();

const WAIT_OPTIONS = { timeout: 30_000 };

// A request with no stored response fails as unreachable, and the socket never opens.
axios.defaults.adapter = async (config) => {
  const data = API_RESPONSES[String(config.url)];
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

async function signIn() {
  fireEvent.press(await launchApp());
}

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }, WAIT_OPTIONS));
}

function findText(text: string) {
  return screen.findByText(text, { exact: false }, WAIT_OPTIONS);
}

async function openVibeThread() {
  await pressControl('tab', 'Vibe');
  await pressControl('button', 'History');
  fireEvent.press(await findText('Pongal'));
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
  afterEach(async () => {
    const strayStrings = listStrayStrings(screen.toJSON());
    await act(signOut);
    expect(strayStrings).toEqual([]);
  });

  it('renders each kind of post', async () => {
    await signIn();

    for (const text of [
      'A text post',
      'A single photo',
      'A photo grid',
      'A photo carousel',
      'A poll',
      'A quoted post',
      'A reposted post',
    ])
      expect(await findText(text)).toBeDefined();
  });

  it('renders Discover', async () => {
    await signIn();

    await pressControl('tab', 'Discover');

    expect(await findText('For you')).toBeDefined();
  });

  it('renders each kind of chat message', async () => {
    await signIn();

    await pressControl('tab', 'Chats');
    await pressControl('button', /Arjun Rao/);

    for (const text of ['A text message', 'A caption', 'View once', '0:06', 'A letter'])
      expect(await findText(text)).toBeDefined();
  });

  it('opens the passage of a citation', async () => {
    await signIn();
    await openVibeThread();

    await pressControl('button', 'Source 1');

    expect(await findText('Pongal falls in January.')).toBeDefined();
  });

  it('renders a citation as a text link while a screen reader is on', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
    await signIn();
    await openVibeThread();

    await pressControl('link', '(Source 1)');

    expect(await findText('Pongal falls in January.')).toBeDefined();
  });

  it('renders a check-in message', async () => {
    await signIn();
    await pressControl('tab', 'Chronicle');
    await pressControl('button', /Start today/);
    await pressControl('button', 'Start writing');

    fireEvent.changeText(
      await screen.findByPlaceholderText(/Write here/, {}, WAIT_OPTIONS),
      'A quiet evening',
    );
    await pressControl('button', 'Send');

    expect(await findText('A quiet evening')).toBeDefined();
  });
});
