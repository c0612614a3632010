import { useNavigation } from '@react-navigation/native';
import type { JournalMessage } from '@saanjh/contracts/journal/entries';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { IconText } from '../../../components/text/IconText';
import { MemberText } from '../../../components/text/MemberText';
import { Text } from '../../../components/text/Text';
import { copyText } from '../../../services/clipboard';
import { deleteMessage } from '../../../services/journal/journalActions';
import { formatWrittenTime } from '../../../services/journal/journalFormats';
import { useJournalStore } from '../../../services/journal/journalStore';
import type { JournalOutboxItem } from '../../../services/journal/journalWrite';
import { askConfirmation, showMenu } from '../../../store/dialogs';
import { useTheme } from '../../../theme/ThemeProvider';
import { FailedWriteNotice } from '../FailedWriteNotice';

interface MemberMessageProps {
  localDate: string;
  message: JournalMessage;
}

function SaveStatus({
  outboxItem,
  isEdited,
}: {
  outboxItem?: JournalOutboxItem;
  isEdited: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (!outboxItem)
    return <IconText icon={Check}>{t(isEdited ? 'journal.entry.edited' : 'journal.entry.saved')}</IconText>;
  if (outboxItem.errorCode === null) return <IconText icon={Clock}>{t('journal.entry.pending')}</IconText>;
  return (
    <IconText icon={CircleAlert} color="danger">
      {t('journal.entry.notSaved')}
    </IconText>
  );
}

export function MemberMessage({ localDate, message }: MemberMessageProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outboxItem = useJournalStore(({ outboxItems }) =>
    outboxItems.find(({ payload }) => 'text' in payload && payload.messageId === message.id),
  );
  const time = formatWrittenTime(message);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: Trash,
      title: t('journal.entry.deleteMessageTitle'),
      message: t('journal.entry.deleteMessageMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMessage(localDate, message.id);
  }

  const items = [
    {
      icon: Pencil,
      label: t('common.edit'),
      onSelect: () => navigation.navigate('JournalMessageEdit', { localDate, messageId: message.id }),
    },
    { icon: Copy, label: t('common.copy'), onSelect: () => copyText(message.text) },
    { icon: Trash, label: t('common.delete'), isDestructive: true, onSelect: confirmDeletion },
  ];

  return (
    <View style={tw`gap-2`}>
      <MemberText variant="reading" text={message.text} />
      <View style={tw`-mb-2.5 -mt-3.5 flex-row items-center gap-1.5`}>
        <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-2.5 py-2.5`}>
          <Text variant="secondary" color="textSecondary">
            {time}
          </Text>
          <SaveStatus outboxItem={outboxItem} isEdited={message.editedAt !== null} />
        </View>
        <IconButton
          icon={Ellipsis}
          variant="plain"
          size={36}
          label={t('journal.entry.messageOptions', { time })}
          style={tw`-me-2`}
          onPress={() => showMenu({ items })}
        />
      </View>
      {outboxItem && <FailedWriteNotice item={outboxItem} />}
    </View>
  );
}
