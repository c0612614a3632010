import type { ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DateTimePickerProps } from '../components';

function clampDate(date: Date, minimumDate?: Date, maximumDate?: Date): Date {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { minimumDate, maximumDate, isDark } = props;
  return (
    <DateTimePickerModal
      isVisible={props.isVisible}
      mode={props.mode}
      date={props.value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      locale={props.locale}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      confirmTextIOS={props.confirmLabel}
      cancelTextIOS={props.cancelLabel}
      // Android's time dialog ignores minimumDate and maximumDate.
      onConfirm={(date) => props.onConfirm(clampDate(date, minimumDate, maximumDate))}
      onCancel={props.onCancel}
    />
  );
}
