import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Download from 'lucide-react-native/icons/download';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/artwork/Icon';
import { IconTile } from '../../components/artwork/IconTile';
import { Button } from '../../components/controls/Button';
import { ListGroup } from '../../components/layout/ListGroup';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { CurrentPinEntry } from '../../components/lock/CurrentPinEntry';
import { CenteredMessage } from '../../components/states/CenteredMessage';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { Text } from '../../components/text/Text';
import { useAccount } from '../../hooks/useAccount';
import { formatHandle } from '../../i18n/scripts';
import { checkPinOnServer } from '../../services/lock/pin';
import { deleteAccount } from '../../services/settings/accountDeletion';
import { useIsOnline } from '../../store/deviceStatus';
import { askConfirmation } from '../../store/dialogs';
import { useTheme } from '../../theme/ThemeProvider';

const DELETED_CONTENT = [
  { name: 'private', icon: BookHeart },
  { name: 'public', icon: Images },
  { name: 'chats', icon: MessageCircle },
] as const;

function DeletionSummary(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <CenteredMessage
        artwork={<IconTile icon={UserRoundX} size={56} tone="danger" />}
        title={t('settings.deletion.headline')}
        message={t('settings.deletion.exportFirst')}
      />
      <ListGroup>
        <ListRow
          icon={Download}
          title={t('journal.export.title')}
          subtitle={t('journal.export.summary')}
          onPress={() => navigation.navigate('JournalExport')}
        />
      </ListGroup>
      <ListGroup title={t('settings.deletion.contentTitle')}>
        <View style={tw`gap-3 p-4`}>
          {DELETED_CONTENT.map(({ name, icon }) => (
            <View key={name} style={tw`flex-row items-center gap-3`}>
              <Icon icon={icon} color="danger" />
              <Text style={tw`flex-1`}>{t(`settings.deletion.content.${name}`)}</Text>
            </View>
          ))}
        </View>
      </ListGroup>
      <Text variant="secondary" color="textSecondary" style={tw`grow px-1`}>
        {t('settings.deletion.communities')}
      </Text>
    </>
  );
}

export function AccountDeletionScreen(): ReactNode {
  const { t } = useTranslation();
  const { handle, lock } = useAccount();
  const isOnline = useIsOnline();
  const [isAskingForPin, setIsAskingForPin] = useState(false);
  const deletionMutation = useMutation({ mutationFn: () => deleteAccount() });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: UserRoundX,
      title: t('settings.deletion.confirmTitle', { handle: formatHandle(handle) }),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (lock) setIsAskingForPin(true);
    else deletionMutation.mutate();
  }

  return (
    <Screen>
      <ScreenHeader title={t('settings.deletion.title')} />
      <OfflineNotice message={t('common.needsInternet')} />
      {isAskingForPin ? (
        <CurrentPinEntry
          message={t('settings.deletion.pinMessage')}
          checkPin={checkPinOnServer}
          onAccepted={deleteAccount}
        />
      ) : (
        <ScrollContent>
          <DeletionSummary />
          <Button
            variant="danger"
            label={t('settings.deletion.title')}
            isDisabled={!isOnline}
            isBusy={deletionMutation.isPending}
            onPress={confirmDeletion}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
