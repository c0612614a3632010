import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../store/deviceStatus';
import { useTheme } from '../../theme/ThemeProvider';
import { Announcement } from '../text/Announcement';
import { IconText } from '../text/IconText';

/** A slim bar under the header. Renders nothing while online. */
export function OfflineNotice({ message }: { message?: string }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  const text = message ?? t('common.offlineNotice');
  return (
    <View aria-live="polite" style={tw`mb-2 flex-row justify-center bg-surfaceMuted px-4 py-1.5`}>
      <IconText icon={WifiOff} maxScale={1.4}>
        {text}
      </IconText>
      <Announcement message={text} isAnnouncedOnMount />
    </View>
  );
}
