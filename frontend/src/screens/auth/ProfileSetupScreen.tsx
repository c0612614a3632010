import { useMutation, useQuery } from '@tanstack/react-query';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { AvatarField } from '../../components/identity/AvatarField';
import { IdentityFields } from '../../components/identity/IdentityFields';
import { validateIdentity } from '../../components/identity/identityValidation';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { InlineNotice } from '../../components/states/InlineNotice';
import { Text } from '../../components/text/Text';
import { useForm } from '../../hooks/useForm';
import { getErrorMessage } from '../../i18n/errorMessages';
import { reportUnexpectedError } from '../../services/errorReports';
import { ACCOUNT_QUERY } from '../../services/session/account';
import { signOut } from '../../services/session/authentication';
import { saveProfile } from '../../services/social/profileWrites';
import { getAppLanguage } from '../../store/preferences';
import { useTheme } from '../../theme/ThemeProvider';

export function ProfileSetupScreen(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { data: account } = useQuery(ACCOUNT_QUERY);
  const saveMutation = useMutation({ mutationFn: saveProfile, onError: reportUnexpectedError });
  const form = useForm({
    initialValues: { displayName: account?.displayName ?? '', handle: '' },
    validate: validateIdentity,
    onSubmit: (values) => saveMutation.mutate({ ...values, appLanguage: getAppLanguage() }),
  });

  return (
    <Screen>
      <ScrollContent contentContainerStyle={tw`gap-5 px-6 pt-6`}>
        <View style={tw`gap-2`}>
          <Text role="heading" variant="title" align="center">
            {t('auth.setup.title')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('auth.setup.subtitle')}
          </Text>
        </View>
        <FormikProvider value={form}>
          <AvatarField savedUrl={account?.avatarUrl} />
          <IdentityFields />
        </FormikProvider>
        <View style={tw`grow justify-end gap-2`}>
          {saveMutation.isError && <InlineNotice message={getErrorMessage(saveMutation.error)} />}
          <Button label={t('common.continue')} isBusy={saveMutation.isPending} onPress={form.submitForm} />
          <Button label={t('auth.setup.otherAccount')} variant="plain" onPress={signOut} />
        </View>
      </ScrollContent>
    </Screen>
  );
}
