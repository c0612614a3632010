import { describe, expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeDateTimePicker } from './NativeDateTimePicker';

const minimumDate = new Date('2027-03-01T10:00Z');
const maximumDate = new Date('2028-03-01T09:00Z');

describe('NativeDateTimePicker', () => {
  it.each([
    ['2027-03-01T08:00Z', minimumDate],
    ['2027-06-01T08:00Z', new Date('2027-06-01T08:00Z')],
    ['2028-03-01T23:00Z', maximumDate],
  ])('keeps a picked time of %s within the range', (pickedTime, expectedDate) => {
    const onConfirm = jest.fn();
    render(
      <NativeDateTimePicker
        isVisible
        isDark={false}
        mode="datetime"
        locale="en"
        confirmLabel="Done"
        cancelLabel="Cancel"
        value={minimumDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onConfirm={onConfirm}
        onCancel={jest.fn()}
      />,
    );

    fireEvent(screen.root, 'confirm', new Date(pickedTime));

    expect(onConfirm).toHaveBeenCalledWith(expectedDate);
  });
});
