import {
  communityDetailsSchema,
  MAX_COMMUNITY_DESCRIPTION_LENGTH,
  MAX_COMMUNITY_NAME_LENGTH,
  type CommunityDetails,
} from '@saanjh/contracts/chat/communities';
import { useMutation } from '@tanstack/react-query';
import type { FormikErrors } from 'formik';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { FormInput } from '../../components/controls/FormInput';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { InlineNotice } from '../../components/states/InlineNotice';
import { IconText } from '../../components/text/IconText';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useForm } from '../../hooks/useForm';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { ScreenProps } from '../../navigation/routes';
import { createCommunity, editCommunity } from '../../services/chat/communityActions';
import { reportUnexpectedError } from '../../services/errorReports';
import { createId } from '../../services/ids';
import { useTheme } from '../../theme/ThemeProvider';

const { name: nameSchema, description: descriptionSchema } = communityDetailsSchema.shape;

export function CommunityEditorScreen({ route, navigation }: ScreenProps<'CommunityEditor'>): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const community = route.params?.community;
  const [id] = useState(() => community?.id ?? createId());
  const saveMutation = useMutation({
    mutationFn: community ? editCommunity : createCommunity,
    onError: reportUnexpectedError,
  });

  function validateDetails({ name, description }: CommunityDetails): FormikErrors<CommunityDetails> {
    const errors: FormikErrors<CommunityDetails> = {};
    if (!nameSchema.safeParse(name).success)
      errors.name = t('chat.lengthRule', { max: MAX_COMMUNITY_NAME_LENGTH });
    if (!descriptionSchema.safeParse(description).success)
      errors.description = t('chat.lengthRule', { max: MAX_COMMUNITY_DESCRIPTION_LENGTH });
    return errors;
  }

  function showCommunity(): void {
    if (community) navigation.goBack();
    else navigation.replace('Community', { communityId: id });
  }

  const form = useForm({
    initialValues: { name: community?.name ?? '', description: community?.description ?? '' },
    validate: validateDetails,
    onSubmit: (details) => saveMutation.mutate({ id, ...details }, { onSuccess: showCommunity }),
  });
  useDiscardConfirmation(form.dirty && (saveMutation.isIdle || saveMutation.isError));

  return (
    <Screen>
      <ScreenHeader isModal title={t(community ? 'chat.communities.edit' : 'chat.communities.new')}>
        <Button
          isCompact
          label={t(community ? 'common.save' : 'chat.group.create')}
          isBusy={saveMutation.isPending}
          onPress={form.submitForm}
        />
      </ScreenHeader>
      <ScrollContent contentContainerStyle={tw`gap-4`}>
        {saveMutation.isError && <InlineNotice message={getErrorMessage(saveMutation.error)} />}
        <FormInput
          label={t('chat.communities.name')}
          value={form.values.name}
          onChangeText={form.handleChange('name')}
          error={form.touched.name ? form.errors.name : undefined}
          maxGraphemeCount={MAX_COMMUNITY_NAME_LENGTH}
        />
        <FormInput
          multiline
          label={t('chat.communities.description')}
          value={form.values.description}
          onChangeText={form.handleChange('description')}
          error={form.errors.description}
          maxGraphemeCount={MAX_COMMUNITY_DESCRIPTION_LENGTH}
        />
        <IconText icon={Eye} style={tw`shrink-0 gap-2.5`}>
          {t('chat.communities.visibility')}
        </IconText>
      </ScrollContent>
    </Screen>
  );
}
