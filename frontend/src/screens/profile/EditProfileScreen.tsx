import { bioSchema, MAX_BIO_LENGTH } from '@saanjh/contracts/account/users';
import { useMutation } from '@tanstack/react-query';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { FormInput } from '../../components/controls/FormInput';
import { AvatarField } from '../../components/identity/AvatarField';
import { IdentityFields } from '../../components/identity/IdentityFields';
import { validateIdentity, type IdentityValues } from '../../components/identity/identityValidation';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { useAccount } from '../../hooks/useAccount';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useForm } from '../../hooks/useForm';
import { saveProfile } from '../../services/social/profileWrites';
import { useTheme } from '../../theme/ThemeProvider';

interface ProfileValues extends IdentityValues {
  bio: string;
}

export function EditProfileScreen(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { displayName, handle, bio, avatarUrl } = useAccount();
  const saveMutation = useMutation({ mutationFn: saveProfile });
  const form = useForm<ProfileValues>({
    initialValues: { displayName, handle, bio },
    validate: (values) => ({
      ...validateIdentity(values),
      ...(!bioSchema.safeParse(values.bio).success && {
        bio: t('auth.setup.nameTooLong', { max: MAX_BIO_LENGTH }),
      }),
    }),
    onSubmit: (values): void => saveMutation.mutate(values, { onSuccess: closeAfterSave }),
  });
  const closeAfterSave = useDiscardConfirmation(form.dirty);

  return (
    <Screen>
      <ScreenHeader title={t('social.profile.edit')}>
        <Button
          isCompact
          label={t('common.save')}
          isDisabled={!form.dirty}
          isBusy={saveMutation.isPending}
          onPress={form.submitForm}
        />
      </ScreenHeader>
      <OfflineNotice message={t('common.needsInternet')} />
      <ScrollContent contentContainerStyle={tw`gap-5 pt-3`}>
        <FormikProvider value={form}>
          <AvatarField savedUrl={avatarUrl} />
          <IdentityFields />
        </FormikProvider>
        <FormInput
          multiline
          label={t('social.profile.bio')}
          placeholder={t('social.profile.bioPlaceholder')}
          maxGraphemeCount={MAX_BIO_LENGTH}
          value={form.values.bio}
          error={form.errors.bio}
          onChangeText={form.handleChange('bio')}
        />
      </ScrollContent>
    </Screen>
  );
}
