import { beforeAll, expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { describeOnPlatform } from '../../../dev/jest/platformSuites';
import { activateLanguage } from '../../i18n/i18n';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { SheetFrame } from './SheetFrame';

jest.useFakeTimers();
beforeAll(() => activateLanguage('en'));

const onHidden = jest.fn();

function createSheet(isVisible: boolean) {
  return (
    <ThemeProvider themeId="dawn">
      <SheetFrame isVisible={isVisible} onClose={jest.fn()} onHidden={onHidden}>
        {null}
      </SheetFrame>
    </ThemeProvider>
  );
}

async function openAndCloseSheet() {
  render(createSheet(true));
  await act(() => jest.runAllTimersAsync());
  screen.rerender(createSheet(false));
  await act(() => jest.runAllTimersAsync());
}

describeOnPlatform('android', 'SheetFrame', () => {
  it('calls onHidden after the closing animation', async () => {
    await openAndCloseSheet();

    expect(onHidden).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform('ios', 'SheetFrame', () => {
  it('calls onHidden only after the native dismissal', async () => {
    await openAndCloseSheet();
    expect(onHidden).not.toHaveBeenCalled();

    fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');

    expect(onHidden).toHaveBeenCalledTimes(1);
  });
});
