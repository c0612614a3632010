import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPlatform } from '../platform/platformServices';
import { showToast } from '../store/toasts';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './artwork/Icon';
import { Button } from './controls/Button';
import { Announcement } from './text/Announcement';
import { Text } from './text/Text';

const TELE_MANAS_NUMBER = '14416';
const EMERGENCY_NUMBER = '112';

/** Shown after wording of self-harm, and under Get help. It needs no connection and reports nothing. */
export function HelplineCard(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();

  function callNumber(phoneNumber: string): void {
    getPlatform()
      .sharing.openExternalUrl(`tel:${phoneNumber}`)
      .catch(() => showToast(t('journal.helpline.cannotCall', { phoneNumber })));
  }

  return (
    <View aria-live="polite" style={tw`gap-3 rounded-card bg-primarySubtle p-4`}>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`h-11 w-11 items-center justify-center rounded-pill bg-surface`}>
          <Icon icon={HeartHandshake} size={22} color="primary" />
        </View>
        <Text role="heading" variant="subheadline" style={tw`flex-1`}>
          {t('journal.helpline.title')}
        </Text>
      </View>
      <Text>{t('journal.helpline.message')}</Text>
      <Announcement message={t('journal.helpline.message')} isAnnouncedOnMount />
      <View style={tw`gap-2`}>
        <Button
          icon={Phone}
          label={t('journal.helpline.callTeleManas', { phoneNumber: TELE_MANAS_NUMBER })}
          onPress={() => callNumber(TELE_MANAS_NUMBER)}
        />
        <Button
          variant="outlined"
          label={t('journal.helpline.callEmergency', { phoneNumber: EMERGENCY_NUMBER })}
          onPress={() => callNumber(EMERGENCY_NUMBER)}
        />
      </View>
      <Text variant="secondary" color="textSecondary" align="center">
        {t('journal.helpline.nobodyIsTold')}
      </Text>
    </View>
  );
}
