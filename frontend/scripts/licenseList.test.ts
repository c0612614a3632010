import { expect, it } from 'vitest';
import committedLicenses from '../src/assets/licenses.json';
import { buildLicenseList } from './licenseList.mjs';

it('lists the installed dependencies in licenses.json', () => {
  expect(committedLicenses, 'Run `npm run licenses --workspace frontend`').toEqual(buildLicenseList());
});
