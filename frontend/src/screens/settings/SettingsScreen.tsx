import { LANGUAGES } from '@saanjh/contracts/languages';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Brain from 'lucide-react-native/icons/brain';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Palette from 'lucide-react-native/icons/palette';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppMark } from '../../components/artwork/AppMark';
import { ListGroup } from '../../components/layout/ListGroup';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Text } from '../../components/text/Text';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import { getPlatform } from '../../platform/platformServices';
import { confirmSignOut } from '../../services/settings/signOutConfirmation';
import { useAppLanguage, useThemePreference } from '../../store/preferences';
import { useTheme } from '../../theme/ThemeProvider';
import { AccountCard } from './AccountCard';
import { SupportRow } from './SupportRow';

type GroupProps = Pick<ScreenProps<'Settings'>, 'navigation'>;

function PreferenceGroup({ navigation }: GroupProps): ReactNode {
  const { t } = useTranslation();
  const { vibeLanguage } = useAccount();
  const appLanguage = useAppLanguage();
  const themePreference = useThemePreference();
  return (
    <ListGroup title={t('settings.groups.preferences')}>
      <ListRow
        icon={Palette}
        title={t('settings.theme.title')}
        subtitle={t(`settings.theme.names.${themePreference}`)}
        onPress={() => navigation.navigate('Theme')}
      />
      <ListRow
        icon={Languages}
        title={t('settings.language.title')}
        subtitle={LANGUAGES[appLanguage].nativeName}
        onPress={() => navigation.navigate('AppLanguage')}
      />
      <ListRow
        icon={Sparkles}
        title={t('settings.vibeLanguage.title')}
        subtitle={vibeLanguage ? LANGUAGES[vibeLanguage].nativeName : t('settings.vibeLanguage.automatic')}
        onPress={() => navigation.navigate('VibeLanguage')}
      />
      <ListRow
        icon={Bell}
        title={t('settings.notifications.title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </ListGroup>
  );
}

function PrivacyGroup({ navigation }: GroupProps): ReactNode {
  const { t } = useTranslation();
  const { memoryEnabled } = useAccount();
  return (
    <ListGroup title={t('settings.groups.privacy')}>
      <ListRow
        icon={ShieldCheck}
        title={t('journal.privacy.title')}
        subtitle={t('journal.privacy.summary')}
        onPress={() => navigation.navigate('JournalPrivacy')}
      />
      <ListRow
        icon={Brain}
        title={t('vibe.memory.title')}
        subtitle={t(memoryEnabled ? 'settings.memory.on' : 'settings.memory.off')}
        onPress={() => navigation.navigate('Memory')}
      />
      <ListRow
        icon={Ban}
        title={t('social.block.listTitle')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
    </ListGroup>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollContent>
        <AccountCard />
        <PreferenceGroup navigation={navigation} />
        <PrivacyGroup navigation={navigation} />
        <ListGroup title={t('settings.groups.about')}>
          <ListRow
            icon={HeartHandshake}
            title={t('settings.rules.title')}
            onPress={() => navigation.navigate('CommunityRules')}
          />
          <SupportRow />
          <ListRow
            icon={Scale}
            title={t('settings.licenses.title')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListGroup>
        <ListGroup title={t('settings.groups.account')}>
          <ListRow
            icon={LogOut}
            title={t('settings.signOut.action')}
            trailing={null}
            onPress={confirmSignOut}
          />
          <ListRow
            isDestructive
            icon={UserRoundX}
            title={t('settings.deletion.title')}
            onPress={() => navigation.navigate('AccountDeletion')}
          />
        </ListGroup>
        <View style={tw`items-center gap-2 pt-4`}>
          <AppMark size={36} />
          <Text variant="caption" color="textSecondary" align="center">
            {t('settings.version', { version: getPlatform().device.getAppVersion() })}
          </Text>
        </View>
      </ScrollContent>
    </Screen>
  );
}
