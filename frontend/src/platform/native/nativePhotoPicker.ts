import { MAX_PHOTO_DIMENSION } from '@saanjh/contracts/media/media';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { launchCamera, launchImageLibrary, type ImagePickerResponse } from 'react-native-image-picker';
import type { LocalPhoto, PhotoPicker } from '../files';
import { deleteIfPresent, moveIntoStorage } from './nativeFiles';

const JPEG_QUALITY = 0.85;

/** Decoding applies the EXIF orientation, and encoding drops all metadata, the location included. */
async function compressPhoto(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's dimensions ignore the orientation on some phones, so measure the decoded image.
    const original = await context.renderAsync();
    const longerSide = original.width >= original.height ? 'width' : 'height';
    if (original[longerSide] > MAX_PHOTO_DIMENSION) context.resize({ [longerSide]: MAX_PHOTO_DIMENSION });
    const resized = await context.renderAsync();
    const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    original.release();
    resized.release();
    return result;
  } finally {
    context.release();
  }
}

async function storePhoto(pickedUri: string): Promise<LocalPhoto> {
  const { uri, width, height } = await compressPhoto(pickedUri);
  // A file URI is the picker's temporary copy. A content URI would be the member's original.
  if (pickedUri.startsWith('file:')) deleteIfPresent(new File(pickedUri));
  return { ...(await moveIntoStorage(uri, 'image/jpeg')), width, height };
}

async function storePhotos(response: ImagePickerResponse, maxPhotoCount: number): Promise<LocalPhoto[]> {
  if (response.errorCode) throw new Error(`The image picker failed with errorCode ${response.errorCode}`);
  // The fallback picker of older Android versions ignores selectionLimit.
  const pickedUris = (response.assets ?? []).flatMap((asset) => asset.uri ?? []).slice(0, maxPhotoCount);
  const photos: LocalPhoto[] = [];
  // Sequential, because one decoded 12-megapixel photo occupies 48 MB.
  for (const pickedUri of pickedUris) photos.push(await storePhoto(pickedUri));
  return photos;
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos(maxPhotoCount) {
    const response = await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxPhotoCount });
    return storePhotos(response, maxPhotoCount);
  },

  async takePhoto() {
    const [photo] = await storePhotos(await launchCamera({ mediaType: 'photo' }), 1);
    return photo ?? null;
  },
};
