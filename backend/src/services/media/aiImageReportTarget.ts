import { NotFoundError } from '../../errors';
import type { ReportTarget } from '../reports/reportTarget';
import * as mediaRepository from './media.repository';
import { deleteMedia } from './mediaPurge.service';

/** For the member who generated the image. Others report the post, status or message that shows it. */
export const aiImageReportTarget: ReportTarget = {
  type: 'ai_image',
  async getContent(context, reporterId, key) {
    const media = await mediaRepository.findMedia(context.db, key);
    if (media?.ownerId !== reporterId || !media.aiGenerated) throw new NotFoundError('AI image', key);
    return { authorId: null, text: media.altText, mediaKeys: [key] };
  },
  hideContent: (context, key) => deleteMedia(context, [key]),
};
