import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '../../platform/components';
import { getPlatform } from '../../platform/platformServices';
import { useTheme } from '../../theme/ThemeProvider';

type DateTimeDialogProps = Omit<DateTimePickerProps, 'isDark' | 'locale' | 'confirmLabel' | 'cancelLabel'>;

/** The system's date and time picker, in the app's theme and language. */
export function DateTimeDialog(props: DateTimeDialogProps): ReactNode {
  const { mode } = useTheme();
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = getPlatform();

  return (
    <DateTimePicker
      {...props}
      isDark={mode === 'dark'}
      locale={i18n.language}
      confirmLabel={t('common.done')}
      cancelLabel={t('common.cancel')}
    />
  );
}
