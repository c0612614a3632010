import { describe, expect, it } from 'vitest';
import { resolveApiUrl } from './buildSettings';

describe('resolveApiUrl', () => {
  it.each([undefined, '', 'http://api.example.test'])('refuses %j in a release build', (configuredUrl) => {
    expect(() => resolveApiUrl(configuredUrl, true)).toThrow('SAANJH_API_URL');
  });

  it('removes a trailing slash', () => {
    expect(resolveApiUrl('https://api.example.test/', true)).toBe('https://api.example.test');
  });

  it('accepts http in a debug build', () => {
    expect(resolveApiUrl('http://192.0.2.10:4000', false)).toBe('http://192.0.2.10:4000');
  });

  it('defaults to the development backend in a debug build', () => {
    expect(resolveApiUrl(undefined, false)).toBe('http://127.0.0.1:4000');
  });
});
