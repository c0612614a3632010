import type { ReportTarget } from '../reports/reportTarget';
import { upsertView } from './status.repository';
import { getVisibleStatus } from './statusReading.service';
import { deleteStatus } from './statusWriting.service';

export const statusReportTarget: ReportTarget = {
  type: 'status',
  async getContent(context, reporterId, id) {
    const { authorId, text, attribution, highlightTitle, mediaKey } = await getVisibleStatus(
      context,
      reporterId,
      id,
    );
    const lines = [text, attribution, highlightTitle].filter((line) => line !== '');
    return { authorId, text: lines.join('\n'), mediaKeys: mediaKey ? [mediaKey] : [] };
  },
  hideFromReporter: ({ db }, viewerId, statusId) => upsertView(db, { statusId, viewerId, isReported: true }),
  hideContent: deleteStatus,
};
