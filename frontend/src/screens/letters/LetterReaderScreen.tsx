import MailCheck from 'lucide-react-native/icons/mail-check';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Landscape } from '../../components/artwork/Landscape';
import { Button } from '../../components/controls/Button';
import { BackButton } from '../../components/layout/BackButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { IconText } from '../../components/text/IconText';
import { MemberText } from '../../components/text/MemberText';
import { Text } from '../../components/text/Text';
import { useAccount } from '../../hooks/useAccount';
import { formatDate, formatDateTime, formatWeekday } from '../../i18n/dates';
import type { ScreenProps } from '../../navigation/routes';
import { SHEET_DURATION_MS } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';
import { LetterPaper } from './LetterPaper';
import { LetterStamp } from './LetterStamp';

export function LetterReaderScreen({ route, navigation }: ScreenProps<'LetterReader'>): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const account = useAccount();
  const { top } = useSafeAreaInsets();
  const { sender, body, writtenAt, createdAt } = route.params.message;

  return (
    <Screen hasTopArtwork>
      <View style={tw`absolute inset-x-0 top-0 h-72`}>
        <Landscape />
      </View>
      <BackButton isModal variant="overMedia" style={[tw`mb-2 ms-3.5 self-start`, { marginTop: top + 8 }]} />
      <ScrollContent contentContainerStyle={tw`gap-4 pt-20`}>
        <Animated.View entering={FadeInDown.duration(SHEET_DURATION_MS)}>
          <LetterPaper>
            <View style={tw`gap-5 p-6`}>
              <View style={tw`flex-row items-center justify-between gap-4`}>
                <View style={tw`shrink`}>
                  <Text variant="secondary" color="textSecondary" maxScale={1.3}>
                    {formatWeekday(writtenAt ?? createdAt)}
                  </Text>
                  <Text role="heading" variant="subheadline" maxScale={1.3}>
                    {formatDate(writtenAt ?? createdAt)}
                  </Text>
                </View>
                <LetterStamp />
              </View>
              <MemberText selectable text={body ?? ''} variant="reading" />
              <Text variant="headline" color="primary" align="end">
                {sender.displayName}
              </Text>
            </View>
          </LetterPaper>
        </Animated.View>
        <IconText icon={MailCheck} style={tw`shrink-0 justify-center`}>
          {t('chat.letters.delivered', { date: formatDateTime(createdAt) })}
        </IconText>
        {sender.id !== account.id && (
          <Button
            variant="subtle"
            icon={PenLine}
            label={t('chat.letters.write')}
            onPress={() => navigation.replace('LetterEditor', { recipient: sender })}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
