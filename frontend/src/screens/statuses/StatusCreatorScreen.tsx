import { MAX_STATUS_TEXT_LENGTH, STATUS_KINDS } from '@saanjh/contracts/social/statuses';
import { isWithinLength } from '@saanjh/contracts/text';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { LengthCounter } from '../../components/text/LengthCounter';
import type { ScreenProps } from '../../navigation/routes';
import { getPlatform } from '../../platform/platformServices';
import { isStatusDraftValid } from '../../services/statuses/statusDraft';
import { shareStatus } from '../../services/statuses/statusWrites';
import { showToast } from '../../store/toasts';
import { useTheme } from '../../theme/ThemeProvider';
import { PhotoStatusEditor } from './PhotoStatusEditor';
import { StatusOptions } from './StatusOptions';
import { TextStatusEditor } from './TextStatusEditor';
import { clearStatusDraft, updateStatusDraft, useStatusDraft } from './useStatusDraft';

const MAX_LENGTH_WITHOUT_COUNTER = MAX_STATUS_TEXT_LENGTH - 60;

export function StatusCreatorScreen({ navigation }: ScreenProps<'StatusCreator'>): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const draft = useStatusDraft();
  const Editor = draft.kind === 'photo' ? PhotoStatusEditor : TextStatusEditor;
  const shareMutation = useMutation({
    mutationFn: shareStatus,
    onSuccess() {
      getPlatform().haptics.playHaptic('success');
      showToast(t('social.status.shared'));
      if (navigation.isFocused()) navigation.goBack();
      clearStatusDraft();
    },
  });

  // A draft of options alone would count as unsent writing at sign-out.
  useEffect(() =>
    navigation.addListener('beforeRemove', () => !draft.text && !draft.photo && clearStatusDraft()),
  );

  return (
    <Screen>
      <ScreenHeader isModal title={t('social.status.new')}>
        <Button
          isCompact
          label={t('common.share')}
          isDisabled={!isStatusDraftValid(draft)}
          isBusy={shareMutation.isPending}
          onPress={() => shareMutation.mutate(draft)}
        />
      </ScreenHeader>
      <OfflineNotice message={t('common.needsInternet')} />
      <ScrollContent contentContainerStyle={tw`pb-3`}>
        <SegmentedControl
          options={STATUS_KINDS.map((kind) => ({ value: kind, label: t(`social.status.kinds.${kind}`) }))}
          value={draft.kind}
          onChange={(kind) => updateStatusDraft({ kind })}
        />
        <View style={tw`min-h-48 grow overflow-hidden rounded-card`}>
          <Editor draft={draft} />
        </View>
        {!isWithinLength(draft.text, MAX_LENGTH_WITHOUT_COUNTER) && (
          <View style={tw`items-end`}>
            <LengthCounter text={draft.text} maxGraphemeCount={MAX_STATUS_TEXT_LENGTH} />
          </View>
        )}
        <StatusOptions
          durationHours={draft.durationHours}
          highlighted={draft.highlighted}
          highlightTitle={draft.highlightTitle}
        />
      </ScrollContent>
    </Screen>
  );
}
