import { t } from 'i18next';
import { getErrorCode, type AppErrorCode } from '../services/api/requestError';

export function getErrorCodeMessage(code: AppErrorCode): string {
  return t(`errors.${code}`);
}

/** What happened, in the member's words. */
export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(getErrorCode(error));
}
