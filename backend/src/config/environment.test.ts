import { expect, it } from 'vitest';
import { parseEnvironment } from './environment';

it.each([
  'PUBLIC_URL',
  'DATABASE_URL',
  'TOKEN_SECRET',
  'MASTER_KEY',
  'OIDC_PROVIDERS',
  'MODEL_URL',
  'STORAGE_URL',
])('names %s when the environment is empty', (name) => {
  expect(() => parseEnvironment({})).toThrow(`${name} is not set`);
});

it('states the required length of a short master key', () => {
  expect(() => parseEnvironment({ MASTER_KEY: 'c2hvcnQ=' })).toThrow(
    'MASTER_KEY: must be 32 bytes in base64',
  );
});

it('reports malformed JSON in OIDC_PROVIDERS', () => {
  expect(() => parseEnvironment({ OIDC_PROVIDERS: '[{' })).toThrow('OIDC_PROVIDERS: must be valid JSON');
});
