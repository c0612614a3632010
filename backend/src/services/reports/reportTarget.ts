import type { ReportTargetType } from '@saanjh/contracts/social/reports';
import type { Context } from '../../context';
import { ValidationError } from '../../errors';

/** What a moderator reviews. The text is copied into the report, so it outlives an edit or a deletion. */
export interface ReportedContent {
  /** Told when the content is hidden. Null for AI output. */
  authorId: string | null;
  text: string;
  mediaKeys: string[];
}

/** One kind of reportable content. Its area registers it in `FeatureModule.reportTargets`. */
export interface ReportTarget {
  type: ReportTargetType;
  /** Throws 403 or 404 unless `reporterId` may see and report the content. */
  getContent(context: Context, reporterId: string, targetId: string): Promise<ReportedContent>;
  /** Removes the content from the reporter's own lists. Must be idempotent. */
  hideFromReporter?(context: Context, reporterId: string, targetId: string): Promise<void>;
  /** Hides the content from everyone. Must be idempotent, and succeed when the content no longer exists. */
  hideContent(context: Context, targetId: string): Promise<void>;
}

export function getReportTarget(targets: ReportTarget[], type: ReportTargetType): ReportTarget {
  const target = targets.find((candidate) => candidate.type === type);
  if (!target) throw new ValidationError('invalid_request', `targetType ${type} is not registered`);
  return target;
}
