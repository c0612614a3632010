import { z } from 'zod';
import type { UserSummary } from '../account/users';
import { idSchema, pageQuerySchema } from '../common';
import { createTextSchema } from '../text';

export const MAX_REPORT_NOTE_LENGTH = 500;

export const REPORT_REASONS = ['spam', 'abuse', 'nudity', 'other'] as const;
const reportReasonSchema = z.enum(REPORT_REASONS);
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

const reportStatusSchema = z.enum(['open', 'actioned', 'dismissed']);
export type ReportStatus = z.infer<typeof reportStatusSchema>;

export const reportRequestSchema = z.object({
  id: idSchema,
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
  reason: reportReasonSchema,
  note: createTextSchema(MAX_REPORT_NOTE_LENGTH).optional(),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export interface Report extends ReportRequest {
  note: string;
  status: ReportStatus;
  createdAt: string;
}

export const staffReportQuerySchema = pageQuerySchema.extend({ status: reportStatusSchema.default('open') });
export type StaffReportQuery = z.infer<typeof staffReportQuerySchema>;

/** A report with the content as it was when reported. */
export interface StaffReport extends Report {
  reporter: UserSummary | null;
  author: UserSummary | null;
  text: string;
  mediaKeys: string[];
}
