import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Images from 'lucide-react-native/icons/images';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/layout/ListGroup';
import { ListRow } from '../../../components/layout/ListRow';
import { ReminderRows } from '../../../components/ReminderRows';
import { useJournalStore } from '../../../services/journal/journalStore';

export function JournalLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasEntries = useJournalStore((journal) => journal.entries.length > 0);
  return (
    <ListGroup>
      {hasEntries && (
        <ListRow
          icon={Images}
          title={t('journal.recaps.title')}
          subtitle={t('journal.recaps.schedule')}
          onPress={() => navigation.navigate('Recaps')}
        />
      )}
      <ReminderRows />
      <ListRow
        icon={ShieldCheck}
        title={t('journal.privacy.title')}
        subtitle={t('journal.privacy.summary')}
        onPress={() => navigation.navigate('JournalPrivacy')}
      />
      <ListRow
        icon={HeartHandshake}
        title={t('journal.getHelp')}
        onPress={() => navigation.navigate('GetHelp')}
      />
    </ListGroup>
  );
}
