import type { ReportRequest } from '@saanjh/contracts/social/reports';
import { create } from 'zustand';

export interface ReportSubject extends Pick<ReportRequest, 'targetType' | 'targetId'> {
  /** Runs when the member taps Send, before the server answers, so that the content can be removed at once. */
  onSubmit?(): unknown;
  /** Runs when that request fails, to undo `onSubmit`. */
  onFailure?(): unknown;
}

export const useReportSheetStore = create<{ subject: ReportSubject | null }>(() => ({ subject: null }));

export function showReportSheet(subject: ReportSubject): void {
  useReportSheetStore.setState({ subject });
}

export function closeReportSheet(): void {
  useReportSheetStore.setState({ subject: null });
}
