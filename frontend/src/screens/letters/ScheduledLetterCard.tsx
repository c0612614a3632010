import { useNavigation } from '@react-navigation/native';
import type { Letter } from '@saanjh/contracts/chat/letters';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MailX from 'lucide-react-native/icons/mail-x';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconText } from '../../components/text/IconText';
import { MemberText } from '../../components/text/MemberText';
import { formatDateTime } from '../../i18n/dates';
import { cancelLetter } from '../../services/chat/letters';
import { askConfirmation } from '../../store/dialogs';
import { showErrorToast } from '../../store/toasts';
import { useTheme } from '../../theme/ThemeProvider';
import { LetterAddress } from '../../components/chat/LetterAddress';
import { LetterPaper } from './LetterPaper';

export function ScheduledLetterCard({ letter }: { letter: Letter }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: MailX,
      title: t('chat.letters.cancelTitle'),
      message: t('chat.letters.cancelMessage'),
      confirmLabel: t('chat.letters.cancel'),
      cancelLabel: t('chat.letters.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await cancelLetter(letter.id).catch(showErrorToast);
  }

  return (
    <LetterPaper style={tw`mb-3`}>
      <View style={tw`gap-2.5 px-4 pb-2.5 pt-3.5`}>
        <View style={tw`flex-row`}>
          <LetterAddress recipient={letter.recipient}>
            {letter.state === 'undeliverable' ? (
              <IconText icon={CircleAlert} color="danger" maxScale={1.4}>
                {t('chat.letters.undeliverable')}
              </IconText>
            ) : (
              <IconText icon={CalendarClock} color="primary" maxScale={1.4}>
                {t('chat.letters.arrives', { date: formatDateTime(letter.deliverAt) })}
              </IconText>
            )}
          </LetterAddress>
        </View>
        <MemberText text={letter.body.replace(/\s+/g, ' ')} color="textSecondary" numberOfLines={3} />
        <View style={tw`flex-row flex-wrap justify-end gap-x-1`}>
          <Button isCompact variant="plain" label={t('chat.letters.cancel')} onPress={confirmCancellation} />
          <Button
            isCompact
            variant="subtle"
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => navigation.navigate('LetterEditor', { letter })}
          />
        </View>
      </View>
    </LetterPaper>
  );
}
