import type { Page } from '@saanjh/contracts/common';
import type { Report, ReportStatus, StaffReport, StaffReportQuery } from '@saanjh/contracts/social/reports';
import type { Context } from '../../context';
import { ConflictError, NotFoundError } from '../../errors';
import { recordActivity } from '../activity/activity.service';
import { readMediaFile, type MediaFile } from '../media/media.service';
import { getUserSummariesById } from '../users/userSummaries';
import * as reportRepository from './report.repository';
import type { ReportRow } from './report.repository';
import { createReportResponse, decryptReportedText } from './report.service';
import { getReportTarget, type ReportTarget } from './reportTarget';

export interface ReportResolution {
  reportId: string;
  moderatorId: string;
  status: Exclude<ReportStatus, 'open'>;
}

async function getReport(context: Context, reportId: string): Promise<ReportRow> {
  const report = await reportRepository.findReport(context.db, reportId);
  if (!report) throw new NotFoundError('report', reportId);
  return report;
}

export async function listReports(context: Context, query: StaffReportQuery): Promise<Page<StaffReport>> {
  const { items: reports, nextCursor } = await reportRepository.listReports(context.db, query);
  const userIds = reports
    .flatMap(({ reporterId, authorId }) => [reporterId, authorId])
    .filter((id) => id !== null);
  const usersById = await getUserSummariesById(context, userIds);
  const items = await Promise.all(
    reports.map(async (report) => ({
      ...createReportResponse(report),
      reporter: usersById.get(report.reporterId) ?? null,
      author: (report.authorId && usersById.get(report.authorId)) || null,
      text: await decryptReportedText(context, report),
      mediaKeys: report.mediaKeys,
    })),
  );
  return { items, nextCursor };
}

export async function readReportedMedia(context: Context, reportId: string, key: string): Promise<MediaFile> {
  const report = await getReport(context, reportId);
  if (!report.mediaKeys.includes(key)) throw new NotFoundError('media', key);
  return readMediaFile(context, key);
}

async function hideReportedContent(
  context: Context,
  targets: ReportTarget[],
  report: ReportRow,
): Promise<void> {
  const { id, targetType, targetId, authorId } = report;
  await getReportTarget(targets, targetType).hideContent(context, targetId);
  if (authorId)
    await recordActivity(context, {
      kind: 'content_hidden',
      recipientId: authorId,
      targetId: id,
      targetType,
    });
}

/** Resolves every open report on the same content, and tells each reporter the outcome. */
export async function resolveReport(
  context: Context,
  targets: ReportTarget[],
  { reportId, moderatorId, status }: ReportResolution,
): Promise<Report> {
  const report = await getReport(context, reportId);
  if (report.status === status) return createReportResponse(report);
  if (report.status !== 'open')
    throw new ConflictError('conflict', `report ${reportId} is already ${report.status}`);

  // The content is hidden first, so that a failure leaves the report open for a retry.
  if (status === 'actioned') await hideReportedContent(context, targets, report);
  const resolvedAt = context.clock.getCurrentTime();
  const resolvedReports = await reportRepository.resolveOpenReports(context.db, report, {
    status,
    moderatorId,
    resolvedAt,
  });
  for (const { id, reporterId, targetType } of resolvedReports)
    await recordActivity(context, {
      kind: `report_${status}`,
      recipientId: reporterId,
      targetId: id,
      targetType,
    });
  return createReportResponse({ ...report, status });
}
