import { getLetterDeliveryRange } from '@saanjh/contracts/chat/letters';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../i18n/dates';
import { getPlatform } from '../../platform/platformServices';
import { getSuggestedDeliveryTime, LETTER_DELAYS } from '../../services/chat/letterTimes';
import { ChoiceChips } from '../controls/ChoiceChips';
import { DateTimeDialog } from '../controls/DateTimeDialog';
import { ListGroup } from '../layout/ListGroup';
import { ListRow } from '../layout/ListRow';

interface DeliveryTimeFieldProps {
  deliverAt: string;
  onChange(deliverAt: string): void;
}

export const DeliveryTimeField = memo(function DeliveryTimeField({
  deliverAt,
  onChange,
}: DeliveryTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const now = getPlatform().clock.getCurrentTime();
  const { earliest, latest } = getLetterDeliveryRange(now);
  const suggestions = LETTER_DELAYS.map((delay) => ({
    value: getSuggestedDeliveryTime(now, delay),
    label: t(`chat.letters.delays.${delay}`),
  }));

  function confirmTime(time: Date): void {
    setIsPickerOpen(false);
    onChange(time.toISOString());
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={CalendarClock}
          title={t('chat.letters.arrives', { date: formatDateTime(deliverAt) })}
          subtitle={t('chat.letters.secrecy')}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      <ChoiceChips
        label={t('chat.letters.when')}
        options={suggestions}
        value={deliverAt}
        onChange={onChange}
      />
      <DateTimeDialog
        isVisible={isPickerOpen}
        mode="datetime"
        value={new Date(deliverAt)}
        minimumDate={earliest}
        maximumDate={latest}
        onConfirm={confirmTime}
        onCancel={() => setIsPickerOpen(false)}
      />
    </>
  );
});
