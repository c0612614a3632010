import ExternalLink from 'lucide-react-native/icons/external-link';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import dependencies from '../../assets/licenses.json';
import { Icon } from '../../components/artwork/Icon';
import { ListGroup } from '../../components/layout/ListGroup';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Text } from '../../components/text/Text';
import { isolateText } from '../../i18n/scripts';
import { getPlatform } from '../../platform/platformServices';
import { showErrorToast } from '../../store/toasts';
import { useTheme } from '../../theme/ThemeProvider';

const LICENSE_IDS = [...new Set(dependencies.map(({ license }) => license))].sort();

function openLicenseText(licenseId: string): void {
  getPlatform().sharing.openExternalUrl(`https://spdx.org/licenses/${licenseId}.html`).catch(showErrorToast);
}

function LicenseGroup({ licenseId }: { licenseId: string }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        role="link"
        icon={Scale}
        title={licenseId}
        subtitle={t('settings.licenses.read')}
        trailing={<Icon icon={ExternalLink} size={18} color="textSecondary" isDirectional />}
        onPress={() => openLicenseText(licenseId)}
      />
      <View style={tw`gap-2.5 border-t border-border p-4`}>
        {dependencies
          .filter(({ license }) => license === licenseId)
          .map(({ name, version }) => (
            <View key={name} style={tw`flex-row flex-wrap justify-between gap-x-3`}>
              <Text variant="secondary" maxScale={1.3} style={tw`shrink`}>
                {isolateText(name)}
              </Text>
              <Text variant="secondary" color="textSecondary" maxScale={1.3}>
                {version}
              </Text>
            </View>
          ))}
      </View>
    </ListGroup>
  );
}

export function LicensesScreen(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.licenses.title')} />
      <ScrollContent>
        <Text color="textSecondary" style={tw`px-1`}>
          {t('settings.licenses.thanks')}
        </Text>
        {LICENSE_IDS.map((licenseId) => (
          <LicenseGroup key={licenseId} licenseId={licenseId} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
