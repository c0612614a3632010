import Clipboard from '@react-native-clipboard/clipboard';
import { MINUTE_MS } from '@saanjh/contracts/durations';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';
import type { Sharing } from '../sharing';
import { deleteIfPresent } from './nativeFiles';

const EXTERNAL_URL_PATTERN = /^(https?|tel|mailto):/i;
const ANDROID_FILE_RETENTION_MS = 5 * MINUTE_MS;

function releaseSharedFile(file: File): void {
  // On Android the receiving app can read the file after the share sheet has closed.
  if (Platform.OS === 'android') setTimeout(() => deleteIfPresent(file), ANDROID_FILE_RETENTION_MS);
  else deleteIfPresent(file);
}

export function createNativeSharing(): Sharing {
  const sharedDirectory = new Directory(Paths.cache, 'shared');
  // A journal export is plaintext, and the previous process may have ended before deleting it.
  deleteIfPresent(sharedDirectory);

  return {
    copyText: (text) => Clipboard.setString(text),

    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },

    async shareTextFile({ fileName, contentType, content }) {
      const file = new File(sharedDirectory, randomUUID(), fileName);
      try {
        file.create({ intermediates: true });
        file.write(content);
        const { success } = await Share.open({ url: file.uri, type: contentType, failOnCancel: false });
        return success;
      } finally {
        releaseSharedFile(file);
      }
    },

    async openExternalUrl(url) {
      if (!EXTERNAL_URL_PATTERN.test(url))
        throw new Error('url must use the http, https, tel or mailto scheme');
      await Linking.openURL(url);
    },
  };
}
