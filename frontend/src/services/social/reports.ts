import type { ReportRequest } from '@saanjh/contracts/social/reports';
import { callApi } from '../api/apiClient';

export function sendReport(report: ReportRequest): Promise<void> {
  return callApi({ method: 'post', url: '/reports', data: report });
}
