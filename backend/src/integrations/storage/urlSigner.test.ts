import { afterEach, expect, it, vi } from 'vitest';
import { getDownloadUrlExpiry } from './urlSigner';

afterEach(() => vi.useRealTimers());

it.each(['09:00:01', '09:59:59'])('lets a download URL signed at %s expire at 12:00', (time) => {
  vi.setSystemTime(`2027-01-05T${time}Z`);

  expect(getDownloadUrlExpiry()).toBe(Date.parse('2027-01-05T12:00:00Z'));
});
