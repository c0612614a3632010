import { isLetterDeliveryTimeValid } from '@saanjh/contracts/chat/letters';
import fc from 'fast-check';
import { afterAll, expect, it, vi } from 'vitest';
import { getSuggestedDeliveryTime, LETTER_DELAYS } from './letterTimes';

vi.stubEnv('TZ', 'Europe/London');
afterAll(() => vi.unstubAllEnvs());

it('suggests 08:00 local time for tomorrow across a change to summer time', () => {
  expect(getSuggestedDeliveryTime(new Date('2027-03-27T12:00:00Z'), 'day')).toBe('2027-03-28T07:00:00.000Z');
});

it('suggests only times that the server accepts', () => {
  const times = fc.date({ min: new Date('2027-01-01'), max: new Date('2029-01-01'), noInvalidDate: true });
  const property = fc.property(times, fc.constantFrom(...LETTER_DELAYS), (now, delay) =>
    isLetterDeliveryTimeValid(new Date(getSuggestedDeliveryTime(now, delay)), now),
  );
  fc.assert(property, { seed: 1 });
});
