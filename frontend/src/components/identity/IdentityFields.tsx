import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { formatHandle } from '../../i18n/scripts';
import { FormInput } from '../controls/FormInput';
import { getHandleRule, type IdentityValues } from './identityValidation';
import { useHandleAvailability } from './useHandleAvailability';

/** The name and handle inputs of a Formik form that validates with `validateIdentity`. */
export function IdentityFields(): ReactNode {
  const { t } = useTranslation();
  const { values, initialValues, errors, touched, setFieldValue, setFieldTouched } =
    useFormikContext<IdentityValues>();
  const isAvailable = useHandleAvailability(values.handle, initialValues.handle);
  const handleFormatError = touched.handle ? errors.handle : undefined;
  return (
    <>
      <FormInput
        label={t('auth.setup.nameLabel')}
        placeholder={t('auth.setup.namePlaceholder')}
        autoComplete="name"
        autoCapitalize="words"
        value={values.displayName}
        error={touched.displayName ? errors.displayName : undefined}
        onChangeText={(text) => setFieldValue('displayName', text)}
        onBlur={() => setFieldTouched('displayName')}
      />
      <FormInput
        label={t('auth.setup.handleLabel')}
        prefix="@"
        autoCapitalize="none"
        autoCorrect={false}
        // Android has no ascii-capable type; visible-password also gives Latin letters with no transliteration.
        keyboardType={Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'}
        value={values.handle}
        error={isAvailable === false ? t('errors.handle_taken') : handleFormatError}
        hint={
          isAvailable
            ? t('auth.setup.handleAvailable', { handle: formatHandle(values.handle) })
            : getHandleRule()
        }
        hintColor={isAvailable ? 'success' : 'textSecondary'}
        onChangeText={(text) => setFieldValue('handle', text.trim().toLowerCase())}
        onBlur={() => setFieldTouched('handle')}
      />
    </>
  );
}
