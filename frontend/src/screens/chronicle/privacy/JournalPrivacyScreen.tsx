import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { View } from 'react-native';
import { IconTile } from '../../../components/artwork/IconTile';
import { ListGroup } from '../../../components/layout/ListGroup';
import { ListRow } from '../../../components/layout/ListRow';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { LockRows } from '../../../components/lock/LockRows';
import { Text } from '../../../components/text/Text';
import type { ScreenProps } from '../../../navigation/routes';
import { eraseJournal } from '../../../services/journal/journalActions';
import { useIsOnline } from '../../../store/deviceStatus';
import { askConfirmation } from '../../../store/dialogs';
import { showToast } from '../../../store/toasts';
import { useTheme } from '../../../theme/ThemeProvider';
import { AiAccessRows, UnsentSettingsNotice } from './AiAccessRows';

function EraseRow(): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const eraseMutation = useMutation({
    mutationFn: eraseJournal,
    onSuccess: () => showToast(t('journal.privacy.erased')),
  });

  async function confirmErasure(): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: Trash,
      title: t('journal.privacy.eraseTitle'),
      message: t('journal.privacy.eraseMessage'),
      confirmLabel: t('journal.privacy.eraseConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) eraseMutation.mutate();
  }

  return (
    <ListRow
      isDestructive
      icon={Trash}
      title={t('journal.privacy.erase')}
      subtitle={t(isOnline ? 'journal.privacy.eraseDescription' : 'common.needsInternet')}
      isDisabled={!isOnline || eraseMutation.isPending}
      trailing={eraseMutation.isPending ? <ActivityIndicator color={colors.danger} /> : undefined}
      onPress={confirmErasure}
    />
  );
}

export function JournalPrivacyScreen({ navigation }: ScreenProps<'JournalPrivacy'>): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('journal.privacy.title')} />
      <ScrollContent>
        <View style={tw`items-center gap-2 px-2 pb-1`}>
          <IconTile icon={ShieldCheck} size={56} />
          <Text role="heading" variant="headline" align="center">
            {t('journal.privacy.headline')}
          </Text>
          <Text variant="secondary" color="textSecondary" align="center">
            {t('journal.privacy.explanation')}
          </Text>
        </View>
        <UnsentSettingsNotice />
        <ListGroup>
          <LockRows />
        </ListGroup>
        <ListGroup>
          <AiAccessRows />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon={Download}
            title={t('journal.export.title')}
            subtitle={t('journal.export.summary')}
            onPress={() => navigation.navigate('JournalExport')}
          />
          <EraseRow />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
