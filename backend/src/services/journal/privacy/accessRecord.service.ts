import type { Page, PageQuery } from '@saanjh/contracts/common';
import type { AccessPurpose, AccessRecord } from '@saanjh/contracts/journal/privacy';
import type { Context } from '../../../context';
import { runInUserScope } from '../../../db/userScope';
import * as accessRecordRepository from './accessRecord.repository';

/** Call this before the text of `localDates` goes to the model, so that a failed request is listed too. */
export function recordAccess(
  context: Context,
  userId: string,
  purpose: AccessPurpose,
  localDates: string[],
): Promise<void> {
  const record = {
    purpose,
    localDates: [...new Set(localDates)].sort(),
    createdAt: context.clock.getCurrentTime(),
  };
  return runInUserScope(context, userId, (scope) => accessRecordRepository.insertAccessRecord(scope, record));
}

export function listAccessRecords(
  context: Context,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<AccessRecord>> {
  return runInUserScope(context, userId, (scope) =>
    accessRecordRepository.listAccessRecords(scope, pageQuery),
  );
}
