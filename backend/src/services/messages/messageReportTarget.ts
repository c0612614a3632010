import type { ReportTarget } from '../reports/reportTarget';
import { eraseMessage } from './messageDeletion.service';
import { getMessage } from './messageHistory.service';

export const messageReportTarget: ReportTarget = {
  type: 'message',
  async getContent(context, reporterId, messageId) {
    const { sender, body, photo, voiceNote } = await getMessage(context, reporterId, messageId);
    const media = photo ?? voiceNote;
    return { authorId: sender.id, text: body ?? '', mediaKeys: media ? [media.key] : [] };
  },
  hideContent: (context, messageId) => eraseMessage(context, messageId, 'moderator'),
};
