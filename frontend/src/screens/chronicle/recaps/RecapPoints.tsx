import { useNavigation } from '@react-navigation/native';
import type { WeeklyRecap } from '@saanjh/contracts/journal/recaps';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { MemberText } from '../../../components/text/MemberText';
import { Text } from '../../../components/text/Text';
import { formatDateWithWeekday, formatWeekday } from '../../../i18n/dates';
import { useTheme } from '../../../theme/ThemeProvider';

/** The recap's sentences along a line of days. Each opens the entry that it came from. */
export function RecapPoints({ points }: Pick<WeeklyRecap, 'points'>): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      {points.map(({ text, localDate }, index) => {
        const isLast = index === points.length - 1;
        return (
          <Touchable
            key={index}
            role="link"
            accessibilityHint={t('journal.recaps.openDay', { date: formatDateWithWeekday(localDate) })}
            onPress={() => navigation.navigate('JournalEntry', { localDate })}
            style={tw.style('min-h-11', isLargeText ? 'gap-1' : 'flex-row gap-3')}
          >
            <View style={tw.style(isLargeText ? 'items-start' : 'items-center')}>
              <View style={tw`min-h-6.5 min-w-14.5 justify-center rounded-pill bg-primarySubtle px-1.5`}>
                <Text variant="secondary" weight="semibold" color="primary" align="center" maxScale={1.2}>
                  {formatWeekday(localDate, 'short')}
                </Text>
              </View>
              {!isLast && !isLargeText && <View style={tw`my-1 w-px grow bg-border`} />}
            </View>
            <MemberText
              variant="reading"
              text={text}
              style={tw.style(!isLargeText && 'flex-1', !isLast && 'pb-3')}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
