import { describe, expect, it } from 'vitest';
import { createCrashReport } from './crashReporter';

describe('createCrashReport', () => {
  it('keeps the error type and code', () => {
    const error = Object.assign(new TypeError('failed'), { code: 'ERR_NETWORK' });

    expect(createCrashReport(error)).toMatchObject({ errorType: 'TypeError', code: 'ERR_NETWORK' });
  });

  it('keeps the frames of a Hermes stack', () => {
    const error = new Error('failed');
    error.stack =
      'Error: failed\n    at saveDraft (address at main.jsbundle:1:52114)\n    at forEach (native)';

    expect(createCrashReport(error).stackFrames).toEqual([
      'saveDraft (address at main.jsbundle:1:52114)',
      'forEach (native)',
    ]);
  });

  it.each([
    ['the message', new Error('Cannot parse: I met Meera')],
    ['a message line that looks like a frame', new Error('Today\n    at the station with Meera:10:30')],
    ['the cause', new Error('failed', { cause: new Error('I met Meera') })],
    ['a code that is not an identifier', Object.assign(new Error('failed'), { code: 'I met Meera' })],
    ['a thrown string', 'I met Meera'],
    ['a thrown object', { name: 'Meera', code: 'Meera' }],
  ])('omits member text in %s', (_description, error) => {
    expect(JSON.stringify(createCrashReport(error))).not.toContain('Meera');
  });
});
