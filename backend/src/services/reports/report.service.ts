import type { Report, ReportRequest } from '@saanjh/contracts/social/reports';
import type { Context } from '../../context';
import { IdConflictError, ValidationError } from '../../errors';
import * as reportRepository from './report.repository';
import type { ReportRow } from './report.repository';
import { getReportTarget, type ReportTarget } from './reportTarget';

function getRecordLabel(reportId: string): string {
  return `report:${reportId}`;
}

export function createReportResponse(report: ReportRow): Report {
  const { id, targetType, targetId, reason, note, status, createdAt } = report;
  return { id, targetType, targetId, reason, note, status, createdAt: createdAt.toISOString() };
}

export async function decryptReportedText(context: Context, report: ReportRow): Promise<string> {
  const cipher = await context.keyStore.getCipher(report.reporterId);
  return cipher.decryptJson(getRecordLabel(report.id), report.textCiphertext);
}

async function storeReport(
  context: Context,
  target: ReportTarget,
  reporterId: string,
  { note = '', ...request }: ReportRequest,
): Promise<ReportRow> {
  const { authorId, text, mediaKeys } = await target.getContent(context, reporterId, request.targetId);
  if (authorId === reporterId)
    throw new ValidationError('invalid_request', `targetId ${request.targetId} is the caller's own content`);

  const cipher = await context.keyStore.getCipher(reporterId);
  return reportRepository.upsertReport(context.db, {
    ...request,
    note,
    reporterId,
    authorId,
    mediaKeys,
    textCiphertext: cipher.encryptJson(getRecordLabel(request.id), text),
    createdAt: context.clock.getCurrentTime(),
  });
}

export async function createReport(
  context: Context,
  targets: ReportTarget[],
  reporterId: string,
  request: ReportRequest,
): Promise<Report> {
  const target = getReportTarget(targets, request.targetType);
  const report =
    (await reportRepository.findReport(context.db, request.id)) ??
    (await storeReport(context, target, reporterId, request));
  if (report.reporterId !== reporterId || report.targetType !== target.type)
    throw new IdConflictError(request.id);

  await target.hideFromReporter?.(context, reporterId, report.targetId);
  return createReportResponse(report);
}
