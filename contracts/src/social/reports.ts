import { z } from 'zod';
import { userSummarySchema } from '../account/users';
import { idSchema, pageQuerySchema, timestampSchema } from '../common';
import { mediaKeySchema } from '../media/media';
import { createTextSchema } from '../text';

export const MAX_REPORT_NOTE_LENGTH = 500;

export const REPORT_REASONS = ['spam', 'abuse', 'nudity', 'other'] as const;
export const reportReasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReasonSchema>;

/** The `targetId` of an `ai_image` is its media key. */
export const reportTargetTypeSchema = z.enum([
  'post',
  'comment',
  'message',
  'user',
  'status',
  'vibe_answer',
  'story',
  'ai_image',
]);
export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;

export const reportStatusSchema = z.enum(['open', 'actioned', 'dismissed']);
export type ReportStatus = z.infer<typeof reportStatusSchema>;

export const reportRequestSchema = z.object({
  id: idSchema,
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
  reason: reportReasonSchema,
  note: createTextSchema(MAX_REPORT_NOTE_LENGTH).optional(),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export const reportSchema = reportRequestSchema.extend({
  note: z.string(),
  status: reportStatusSchema,
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const staffReportQuerySchema = pageQuerySchema.extend({ status: reportStatusSchema.default('open') });
export type StaffReportQuery = z.infer<typeof staffReportQuerySchema>;

/** A report with the content as it was when reported. */
export const staffReportSchema = reportSchema.extend({
  reporter: userSummarySchema.nullable(),
  author: userSummarySchema.nullable(),
  text: z.string(),
  mediaKeys: z.array(mediaKeySchema),
});
export type StaffReport = z.infer<typeof staffReportSchema>;
