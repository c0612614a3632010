import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '../../src/platform/components';

export function FakeDateTimePicker({
  isVisible,
  mode,
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  if (!isVisible) return null;
  const isTimeOnly = mode === 'time';
  const datePrefix = isTimeOnly ? dayjs(value).format('YYYY-MM-DD[T]') : '';
  return (
    <dialog
      className="system-dialog"
      aria-label="Date picker"
      ref={(dialog) => dialog?.showModal()}
      onCancel={onCancel}
    >
      <form action={(form) => onConfirm(new Date(datePrefix + String(form.get('value'))))}>
        <input
          required
          name="value"
          aria-label="Date and time"
          type={isTimeOnly ? 'time' : 'datetime-local'}
          defaultValue={dayjs(value).format(isTimeOnly ? 'HH:mm' : 'YYYY-MM-DDTHH:mm')}
        />
        <button type="button" onClick={onCancel}>
          {cancelLabel}
        </button>
        <button type="submit">{confirmLabel}</button>
      </form>
    </dialog>
  );
}
