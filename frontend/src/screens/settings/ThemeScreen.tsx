import { THEME_IDS, type ThemePreference } from '@saanjh/contracts/account/users';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ListGroup } from '../../components/layout/ListGroup';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SwitchRow } from '../../components/layout/SwitchRow';
import { Text } from '../../components/text/Text';
import { getPlatform } from '../../platform/platformServices';
import { changeTheme } from '../../services/appearance';
import { useThemePreference } from '../../store/preferences';
import { showErrorToast } from '../../store/toasts';
import { ThemeProvider, useTheme } from '../../theme/ThemeProvider';
import { ThemeOption } from './ThemeOption';

const MIN_THREE_COLUMN_WIDTH = 375;

function selectTheme(themePreference: ThemePreference): void {
  getPlatform().haptics.playHaptic('selection');
  changeTheme(themePreference).catch(showErrorToast);
}

export function ThemeScreen(): ReactNode {
  const { id: activeThemeId, tw, fontScale } = useTheme();
  const { t } = useTranslation();
  const themePreference = useThemePreference();
  const hasThreeColumns = useWindowDimensions().width / fontScale >= MIN_THREE_COLUMN_WIDTH;
  return (
    <Screen>
      <ScreenHeader title={t('settings.theme.title')} />
      <ScrollContent>
        <ListGroup>
          <SwitchRow
            icon={SunMoon}
            title={t('settings.theme.names.system')}
            subtitle={t('settings.theme.systemDescription')}
            isOn={themePreference === 'system'}
            onChange={(isOn) => selectTheme(isOn ? 'system' : activeThemeId)}
          />
        </ListGroup>
        <View role="radiogroup" aria-label={t('settings.theme.title')} style={tw`-m-1 flex-row flex-wrap`}>
          {THEME_IDS.map((themeId) => (
            <View key={themeId} style={tw.style('p-1', hasThreeColumns ? 'w-1/3' : 'w-1/2')}>
              <ThemeProvider themeId={themeId}>
                <ThemeOption isSelected={themeId === activeThemeId} onSelect={selectTheme} />
              </ThemeProvider>
            </View>
          ))}
        </View>
        <Text variant="caption" color="textSecondary" align="center">
          {t('settings.theme.iconNote')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
