import { PUSH_KINDS, type PushSettings } from '@saanjh/contracts/push';
import { useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Heart from 'lucide-react-native/icons/heart';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../components/artwork/IconTile';
import { Button } from '../../components/controls/Button';
import { ListGroup } from '../../components/layout/ListGroup';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SwitchRow } from '../../components/layout/SwitchRow';
import { ReminderRows } from '../../components/ReminderRows';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { QueryFallback } from '../../components/states/QueryFallback';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { Text } from '../../components/text/Text';
import { ensurePermission, usePermissionStatus } from '../../services/permissions';
import { PUSH_SETTINGS_QUERY, usePushSettingsEditor } from '../../services/settings/pushSettings';
import { useTheme } from '../../theme/ThemeProvider';

const KIND_ICONS = {
  message: MessageCircle,
  letter: Mail,
  activity: Heart,
  community: UsersRound,
  recap: BookHeart,
};

function PermissionSummary(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const status = usePermissionStatus('notifications');
  if (!status) return null;
  const isGranted = status === 'granted';
  return (
    <View aria-live="polite" style={tw`card gap-3 p-4`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile icon={isGranted ? BellRing : BellOff} tone={isGranted ? 'success' : 'warning'} />
        <Text variant="subheadline" style={tw`flex-1`}>
          {t(isGranted ? 'settings.notifications.allowed' : 'settings.notifications.notAllowed')}
        </Text>
      </View>
      <Text color="textSecondary">{t('settings.notifications.privacy')}</Text>
      {!isGranted && (
        <Button
          label={t('common.permissions.notifications.title')}
          onPress={() => ensurePermission('notifications')}
        />
      )}
    </View>
  );
}

function PushKindSwitches({ savedSettings }: { savedSettings: PushSettings }): ReactNode {
  const { t } = useTranslation();
  const { disabledKinds, setKindEnabled } = usePushSettingsEditor(savedSettings);
  return (
    <ListGroup>
      {PUSH_KINDS.map((kind) => (
        <SwitchRow
          key={kind}
          icon={KIND_ICONS[kind]}
          title={t(`settings.notifications.kinds.${kind}`)}
          isOn={!disabledKinds.includes(kind)}
          onChange={(isOn) => setKindEnabled(kind, isOn)}
        />
      ))}
    </ListGroup>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const settingsQuery = useQuery(PUSH_SETTINGS_QUERY);
  return (
    <Screen>
      <ScreenHeader title={t('settings.notifications.title')} />
      {settingsQuery.data && <OfflineNotice />}
      <ScrollContent>
        <PermissionSummary />
        <ListGroup>
          <ReminderRows />
        </ListGroup>
        {settingsQuery.data ? (
          <PushKindSwitches savedSettings={settingsQuery.data} />
        ) : (
          <QueryFallback query={settingsQuery} skeleton={<RowsSkeleton style={tw`card px-4`} />} />
        )}
      </ScrollContent>
    </Screen>
  );
}
