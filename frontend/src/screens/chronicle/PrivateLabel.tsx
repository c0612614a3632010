import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconText } from '../../components/text/IconText';
import { Text } from '../../components/text/Text';
import { useTheme } from '../../theme/ThemeProvider';

/** `dateText`, followed by a lock icon and "Private". */
export function PrivateLabel({ dateText }: { dateText: string }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={tw`flex-row flex-wrap items-center gap-x-2.5`}>
      <Text variant="secondary" color="textSecondary">
        {dateText}
      </Text>
      <IconText icon={Lock}>{t('journal.private')}</IconText>
    </View>
  );
}
