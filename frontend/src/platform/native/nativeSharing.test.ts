import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { File } from 'expo-file-system';
import { Linking } from 'react-native';
import Share from 'react-native-share';
import { describeOnPlatform } from '../../../dev/jest/platformSuites';
import { createNativeSharing } from './nativeSharing';

jest.useFakeTimers();

const exportFile = { fileName: 'journal.md', contentType: 'text/markdown', content: '# Journal' };

function getSharedFile(): File {
  return new File(String(jest.mocked(Share.open).mock.lastCall?.[0].url));
}

describe('sharing', () => {
  it('resolves with false when the share sheet is cancelled', async () => {
    jest.mocked(Share.open).mockResolvedValueOnce({ success: false, message: 'CANCELED' });

    expect(await createNativeSharing().shareTextFile(exportFile)).toBe(false);
  });

  it.each(['https://example.test/%E0%A4%A8', 'tel:14416', 'mailto:help@example.test'])(
    'opens %s unchanged',
    async (url) => {
      await createNativeSharing().openExternalUrl(url);

      expect(Linking.openURL).toHaveBeenCalledWith(url);
    },
  );

  it.each(['intent://scan', 'file:///data', 'javascript:void(0)'])('refuses to open %s', async (url) => {
    await expect(createNativeSharing().openExternalUrl(url)).rejects.toThrow('scheme');
  });
});

describeOnPlatform('ios', 'a shared file', () => {
  it('is deleted when the share sheet closes', async () => {
    await createNativeSharing().shareTextFile(exportFile);

    expect(getSharedFile().exists).toBe(false);
  });
});

describeOnPlatform('android', 'a shared file', () => {
  beforeEach(async () => {
    await createNativeSharing().shareTextFile(exportFile);
  });

  it('stays readable for the receiving app', () => {
    expect(getSharedFile().textSync()).toBe('# Journal');
  });

  it('is deleted after five minutes', () => {
    jest.advanceTimersByTime(5 * 60_000);

    expect(getSharedFile().exists).toBe(false);
  });

  it('is deleted at the next start if the process ends first', () => {
    createNativeSharing();

    expect(getSharedFile().exists).toBe(false);
  });
});
