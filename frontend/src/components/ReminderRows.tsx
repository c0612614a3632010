import dayjs from 'dayjs';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeDialog } from './controls/DateTimeDialog';
import { ListRow } from './layout/ListRow';
import { SwitchRow } from './layout/SwitchRow';
import { Text } from './text/Text';
import { formatTime } from '../i18n/dates';
import { useToday } from '../services/journal/localDates';
import { updateReminderSettings, useReminderStore } from '../services/journal/reminder';
import { ensurePermission } from '../services/permissions';

export function ReminderRows(): ReactNode {
  const { t } = useTranslation();
  const { isEnabled, clockTime } = useReminderStore();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const reminderTime = dayjs(`${useToday()}T${clockTime}`).toDate();

  async function toggleReminder(isOn: boolean): Promise<void> {
    updateReminderSettings({ isEnabled: isOn && (await ensurePermission('notifications')) });
  }

  function confirmTime(time: Date): void {
    setIsPickerVisible(false);
    updateReminderSettings({ clockTime: dayjs(time).format('HH:mm') });
  }

  return (
    <>
      <SwitchRow
        icon={Bell}
        title={t('journal.reminder.title')}
        subtitle={t('journal.reminder.description')}
        isOn={isEnabled}
        onChange={toggleReminder}
      />
      {isEnabled && (
        <ListRow
          icon={Clock}
          title={t('journal.reminder.time')}
          trailing={
            <Text weight="semibold" color="primary">
              {formatTime(reminderTime)}
            </Text>
          }
          onPress={() => setIsPickerVisible(true)}
        />
      )}
      <DateTimeDialog
        isVisible={isPickerVisible}
        mode="time"
        value={reminderTime}
        onConfirm={confirmTime}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
