import type { ReportTarget } from '../reports/reportTarget';
import { eraseMessage } from './messageDeletion.service';
import { getListedMessageRow } from './messageHistory.service';

export const messageReportTarget: ReportTarget = {
  type: 'message',
  async getContent(context, reporterId, messageId) {
    const { row } = await getListedMessageRow(context, reporterId, messageId);
    const mediaKeys = row.mediaKey && row.viewOnceState === null ? [row.mediaKey] : [];
    return { authorId: row.senderId, text: row.body ?? '', mediaKeys };
  },
  hideContent: (context, messageId) => eraseMessage(context, messageId, 'moderator'),
};
