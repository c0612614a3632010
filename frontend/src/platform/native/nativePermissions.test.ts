import { describe, expect, it, jest } from '@jest/globals';
import { check, PERMISSIONS, request, requestNotifications } from 'react-native-permissions';
import { describeOnPlatform } from '../../../dev/jest/platformSuites';
import { nativePermissions } from './nativePermissions';

describe('nativePermissions', () => {
  it.each([
    ['granted', 'granted'],
    ['limited', 'granted'],
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
  ] as const)("maps the library's %s to %s", async (systemStatus, expectedStatus) => {
    jest.mocked(check).mockResolvedValueOnce(systemStatus);

    expect(await nativePermissions.getStatus('camera')).toBe(expectedStatus);
  });

  it('reports blocked notifications as denied', async () => {
    jest.mocked(requestNotifications).mockResolvedValueOnce({ status: 'blocked', settings: {} });

    expect(await nativePermissions.requestPermission('notifications')).toBe('denied');
  });
});

describeOnPlatform('ios', 'the speech permission', () => {
  it('requests the microphone and then speech recognition', async () => {
    await nativePermissions.requestPermission('speech');

    expect(jest.mocked(request).mock.calls.flat()).toEqual([
      PERMISSIONS.IOS.MICROPHONE,
      PERMISSIONS.IOS.SPEECH_RECOGNITION,
    ]);
  });

  it('does not request speech recognition after the microphone is refused', async () => {
    jest.mocked(request).mockResolvedValueOnce('blocked');

    await nativePermissions.requestPermission('speech');

    expect(request).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform('android', 'the photos permission', () => {
  it('is granted without a prompt', async () => {
    expect(await nativePermissions.requestPermission('photos')).toBe('granted');
    expect(request).not.toHaveBeenCalled();
  });
});
