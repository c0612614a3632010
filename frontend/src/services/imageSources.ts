import { MIN_DOWNLOAD_URL_LIFETIME_MS } from '@saanjh/contracts/media/media';
import type { ImageSource } from 'expo-image';

/** A response with media URLs is fetched again at this age, which leaves time to read it before they expire. */
export const MEDIA_URL_REFRESH_AGE_MS = MIN_DOWNLOAD_URL_LIFETIME_MS / 2;

/** A media URL's signature changes hourly, so the disk cache is keyed by the URL without its query. */
export function createImageSource(url: string): ImageSource {
  return { uri: url, cacheKey: url.split('?')[0] };
}
