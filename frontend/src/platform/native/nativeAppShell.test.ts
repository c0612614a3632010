import { describe, expect, it, jest } from '@jest/globals';
import { reloadAppAsync } from 'expo';
import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import * as ScreenCapture from 'expo-screen-capture';
import { I18nManager } from 'react-native';
import { describeOnPlatform } from '../../../dev/jest/platformSuites';
import { getLauncherIconModule } from './androidModules';
import { nativeAppShell } from './nativeAppShell';

jest.mock('expo', () => ({ ...jest.requireActual<object>('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-screen-capture');
jest.mock('./androidModules');

describe('restartWithDirection', () => {
  it.each([true, false])('stores isRightToLeft %s and reloads', async (isRightToLeft) => {
    const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
    const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

    await nativeAppShell.restartWithDirection(isRightToLeft);

    expect(allowRTL).toHaveBeenCalledWith(isRightToLeft);
    expect(forceRTL).toHaveBeenCalledWith(isRightToLeft);
    expect(reloadAppAsync).toHaveBeenCalled();
  });
});

describeOnPlatform('ios', 'nativeAppShell', () => {
  it("selects the theme's alternate icon", async () => {
    await nativeAppShell.setAppIcon('lotus');

    expect(setAlternateAppIcon).toHaveBeenCalledWith('AppIcon-lotus');
  });

  it('restores the primary icon for Dawn', async () => {
    jest.mocked(getAppIconName).mockReturnValueOnce('AppIcon-lotus');

    await nativeAppShell.setAppIcon('dawn');

    expect(setAlternateAppIcon).toHaveBeenCalledWith(null);
  });

  it('does not set the icon that is already shown', async () => {
    await nativeAppShell.setAppIcon('dawn');

    expect(setAlternateAppIcon).not.toHaveBeenCalled();
  });

  it('blurs protected content fully in the app switcher', async () => {
    await nativeAppShell.setContentProtected(true);

    expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
  });
});

describeOnPlatform('android', 'nativeAppShell', () => {
  it("selects the theme's activity alias", async () => {
    const selectAlias = jest.fn();
    jest.mocked(getLauncherIconModule).mockReturnValue({ selectAlias });

    await nativeAppShell.setAppIcon('lotus');

    expect(selectAlias).toHaveBeenCalledWith('.launcher.lotus');
  });

  it('marks the window as secure while content is protected', async () => {
    await nativeAppShell.setContentProtected(true);

    expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalled();
  });

  it('allows screenshots again once protection ends', async () => {
    await nativeAppShell.setContentProtected(false);

    expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalled();
  });
});
