import { getUserKeyPrefix } from '../../integrations/storage/objectStore';
import type { MediaRow } from './media.repository';

export interface MediaObjectKeys {
  /** The bytes as uploaded, metadata included. No download URL is ever signed for them. */
  upload: string;
  file: string;
  thumbnail: string;
}

export function getObjectKeys({
  key,
  ownerId,
  kind,
}: Pick<MediaRow, 'key' | 'ownerId' | 'kind'>): MediaObjectKeys {
  const basePath = `${getUserKeyPrefix(ownerId)}media/${key}`;
  const extension = kind === 'photo' ? 'jpg' : 'm4a';
  return {
    upload: `${basePath}.upload`,
    file: `${basePath}.${extension}`,
    thumbnail: `${basePath}.thumbnail.jpg`,
  };
}
