import {
  displayNameSchema,
  handleSchema,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_HANDLE_LENGTH,
  MIN_HANDLE_LENGTH,
} from '@saanjh/contracts/account/users';
import type { FormikErrors } from 'formik';
import { t } from 'i18next';
import type { LocalPhoto } from '../../platform/files';

export interface IdentityValues {
  displayName: string;
  handle: string;
  /** Undefined keeps the saved avatar, and null removes it. */
  avatar?: LocalPhoto | null;
}

export function getHandleRule(): string {
  return t('auth.setup.handleRule', { min: MIN_HANDLE_LENGTH, max: MAX_HANDLE_LENGTH });
}

export function validateIdentity({ displayName, handle }: IdentityValues): FormikErrors<IdentityValues> {
  const errors: FormikErrors<IdentityValues> = {};
  if (!displayNameSchema.safeParse(displayName).success) {
    errors.displayName =
      displayName.trim() === ''
        ? t('auth.setup.nameRequired')
        : t('auth.setup.nameTooLong', { max: MAX_DISPLAY_NAME_LENGTH });
  }
  if (!handleSchema.safeParse(handle).success) errors.handle = getHandleRule();
  return errors;
}
