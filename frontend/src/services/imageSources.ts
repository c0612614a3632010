import type { ImageSource } from 'expo-image';

/** A media URL's signature changes daily, so the disk cache is keyed by the URL without its query. */
export function createImageSource(url: string): ImageSource {
  return { uri: url, cacheKey: url.split('?')[0] };
}
