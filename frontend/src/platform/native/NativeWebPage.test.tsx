import { describe, expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { describeOnPlatform } from '../../../dev/jest/platformSuites';
import { NativeWebPage } from './NativeWebPage';

const PAGE_URL = 'https://example.test/%E0%A4%A8';

function renderPage(url = PAGE_URL): void {
  render(<NativeWebPage url={url} onNavigate={jest.fn()} onLoadEnd={jest.fn()} onError={jest.fn()} />);
}

describe('NativeWebPage', () => {
  it('loads the URL unchanged, without headers or stored cookies', () => {
    renderPage();

    expect(screen.root.props.source).toEqual({ uri: PAGE_URL });
    expect(screen.root.props.incognito).toBe(true);
  });

  it('does not load an initial URL of another scheme', () => {
    renderPage('file:///data');

    expect(screen.toJSON()).toBeNull();
  });

  it.each([
    ['http://example.test', true],
    ['intent://scan', false],
    ['app.saanjh:/oauth/callback', false],
  ])('allows navigation to %s: %s', (url, isAllowed) => {
    renderPage();

    expect(screen.root.props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
  });

  it('opens a link to a new window in the same view', () => {
    renderPage();

    fireEvent(screen.root, 'openWindow', { nativeEvent: { targetUrl: 'https://other.test/' } });

    expect(screen.root.props.source).toEqual({ uri: 'https://other.test/' });
  });
});

describeOnPlatform('android', 'NativeWebPage', () => {
  it('enables no script through the prop, which would let a page use the microphone', () => {
    renderPage();

    expect(screen.root.props.javaScriptEnabled).toBe(false);
  });
});
