import { LANGUAGES } from '@saanjh/contracts/languages';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppMark } from '../../components/artwork/AppMark';
import { Landscape } from '../../components/artwork/Landscape';
import { Button } from '../../components/controls/Button';
import { Touchable } from '../../components/controls/Touchable';
import { Screen } from '../../components/layout/Screen';
import { InlineNotice } from '../../components/states/InlineNotice';
import { IconText } from '../../components/text/IconText';
import { Text } from '../../components/text/Text';
import type { ScreenProps } from '../../navigation/routes';
import { useAppLanguage } from '../../store/preferences';
import { useSessionStore } from '../../store/session';
import { useTheme } from '../../theme/ThemeProvider';
import { ProviderButtons } from './ProviderButtons';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { nativeName } = LANGUAGES[useAppLanguage()];
  const hasSessionExpired = useSessionStore((state) => state.hasExpired);

  return (
    <Screen hasTopArtwork>
      <ScrollView bounces={false} contentContainerStyle={tw`grow`}>
        <View style={[tw`min-h-64 grow items-end px-4`, { paddingTop: insets.top + 8 }]}>
          <Landscape />
          <Button
            isCompact
            variant="overMedia"
            icon={Languages}
            label={nativeName}
            aria-label={t('auth.changeLanguage', { language: nativeName })}
            onPress={() => navigation.navigate('AppLanguage')}
          />
        </View>
        <View style={tw`-mt-10 gap-3 rounded-t-sheet bg-background px-6 pb-2 pt-7`}>
          <View style={tw`flex-row items-center gap-3`}>
            <AppMark size={44} />
            <Text role="heading" variant="wordmark">
              {t('common.appName')}
            </Text>
          </View>
          <Text variant="headline" maxScale={1.3}>
            {t('auth.tagline')}
          </Text>
          <IconText icon={Lock} maxScale={1.5}>
            {t('auth.privacyPromise')}
          </IconText>
          <View style={tw`mt-7 gap-3`}>
            {hasSessionExpired && <InlineNotice tone="warning" message={t('auth.sessionExpired')} />}
            <ProviderButtons />
          </View>
          <Touchable
            role="link"
            onPress={() => navigation.navigate('CommunityRules')}
            style={tw`min-h-11 justify-center`}
          >
            <Text variant="caption" color="textSecondary" align="center" style={tw`underline`}>
              {t('auth.rulesNotice')}
            </Text>
          </Touchable>
        </View>
      </ScrollView>
    </Screen>
  );
}
