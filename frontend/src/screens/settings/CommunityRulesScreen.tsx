import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Landscape } from '../../components/artwork/Landscape';
import { ListGroup } from '../../components/layout/ListGroup';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Text } from '../../components/text/Text';
import { useTheme } from '../../theme/ThemeProvider';
import { SupportRow } from './SupportRow';

const RULES = [
  { name: 'respect', icon: HeartHandshake },
  { name: 'safety', icon: ShieldCheck },
  { name: 'privacy', icon: EyeOff },
  { name: 'honesty', icon: Sparkles },
  { name: 'spam', icon: Ban },
] as const;

export function CommunityRulesScreen(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.rules.title')} />
      <ScrollContent>
        <View style={tw`card overflow-hidden`}>
          <View style={tw`h-42`}>
            <Landscape />
          </View>
          <Text role="heading" variant="headline" style={tw`p-4`}>
            {t('settings.rules.headline')}
          </Text>
        </View>
        <ListGroup>
          {RULES.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`settings.rules.${name}.title`)}
              subtitle={t(`settings.rules.${name}.text`)}
            />
          ))}
        </ListGroup>
        <ListGroup>
          <ListRow
            icon={Flag}
            title={t('settings.rules.reports.title')}
            subtitle={t('settings.rules.reports.text')}
          />
          <SupportRow />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
