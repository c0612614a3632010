import type { VibeAction } from '@saanjh/contracts/vibe/actions';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconText } from '../../../components/text/IconText';
import { MemberText } from '../../../components/text/MemberText';
import { formatDateTime } from '../../../i18n/dates';
import { getActionText } from '../../../services/vibe/actions';
import { useTheme } from '../../../theme/ThemeProvider';

/** Exactly what will be published or sent, and when. */
export function DraftContent({ action }: { action: VibeAction }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();

  return (
    <>
      <View style={tw`gap-2 rounded-tile bg-surfaceMuted p-3.5`}>
        <MemberText selectable text={getActionText(action)} />
        {action.type === 'poll' &&
          action.payload.options.map((option) => (
            <MemberText
              key={option}
              text={option}
              weight="semibold"
              style={tw`outlined rounded-tile bg-surface px-3 py-2`}
            />
          ))}
      </View>
      {action.type === 'poll' && (
        <IconText icon={Clock} color="text" weight="semibold">
          {t('actions.pollDuration', { count: action.payload.durationDays })}
        </IconText>
      )}
      {action.type === 'letter' && (
        <IconText icon={CalendarClock} color="text" weight="semibold">
          {t('chat.letters.arrives', { date: formatDateTime(action.payload.deliverAt) })}
        </IconText>
      )}
    </>
  );
}
