import { CancelledError } from '@tanstack/react-query';
import { expect, it } from 'vitest';
import { installTestPlatform } from '../../dev/testing/testPlatform';
import { RequestError } from './api/requestError';
import { reportUnexpectedError } from './errorReports';

it.each([
  { cause: 'a failed request', error: new RequestError('offline'), expectedReportCount: 0 },
  { cause: 'a cancelled query', error: new CancelledError(), expectedReportCount: 0 },
  { cause: 'a programming error', error: new TypeError(), expectedReportCount: 1 },
])('sends $expectedReportCount crash reports for $cause', ({ error, expectedReportCount }) => {
  const { crashReports } = installTestPlatform();

  reportUnexpectedError(error);

  expect(crashReports).toHaveLength(expectedReportCount);
});
