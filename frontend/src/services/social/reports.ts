import { DAY_MS } from '@saanjh/contracts/durations';
import type { ReportRequest } from '@saanjh/contracts/social/reports';
import { z } from 'zod';
import { getPlatform } from '../../platform/platformServices';
import { callApi } from '../api/apiClient';

const REPORT_DRAFT_LIFETIME_MS = 7 * DAY_MS;

export const reportDraftSchema = z.object({ note: z.string(), editedAtMs: z.number() });
type ReportDraft = z.infer<typeof reportDraftSchema>;

export const EMPTY_REPORT_DRAFT: ReportDraft = { note: '', editedAtMs: 0 };

export function createReportDraft(note: string): ReportDraft {
  return note ? { note, editedAtMs: getPlatform().clock.getCurrentTime().getTime() } : EMPTY_REPORT_DRAFT;
}

export function isReportDraftExpired(draft: unknown): boolean {
  const { editedAtMs } = reportDraftSchema.safeParse(draft).data ?? EMPTY_REPORT_DRAFT;
  return getPlatform().clock.getCurrentTime().getTime() - editedAtMs > REPORT_DRAFT_LIFETIME_MS;
}

export function sendReport(report: ReportRequest): Promise<void> {
  return callApi({ method: 'post', url: '/reports', data: report });
}
