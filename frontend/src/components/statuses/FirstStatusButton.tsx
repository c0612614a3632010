import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../artwork/Icon';
import { Touchable } from '../controls/Touchable';
import { Text } from '../text/Text';

/** Replaces the row of rings while there are no statuses. */
export function FirstStatusButton({ onPress }: { onPress(): void }): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('social.status.new')}
      onPress={onPress}
      style={tw`card mx-4 mb-3 flex-row items-center gap-3 px-4 py-2.5`}
    >
      <View
        style={tw`h-10 w-10 items-center justify-center rounded-avatar border border-dashed border-primary bg-primarySubtle`}
      >
        <Icon icon={Plus} color="primary" />
      </View>
      <View style={tw`flex-1`}>
        <Text weight="semibold">{t('social.status.new')}</Text>
        {!isLargeText && (
          <Text variant="secondary" color="textSecondary">
            {t('social.status.audience')}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
