import { describe, expect, it, jest } from '@jest/globals';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createTemporaryFile } from '../../../dev/jest/testFiles';
import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function stubPickedPhotos({ width = 800, height = 600, photoCount = 1 } = {}) {
  const pickedFiles = Array.from({ length: photoCount }, () => createTemporaryFile('.heic'));
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: pickedFiles.map(({ uri }) => ({ uri })) });

  const saveAsync = jest.fn(async () => ({ uri: createTemporaryFile('.jpg').uri, width, height }));
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as unknown as ImageManipulatorContext);
  return { pickedFiles, resize: context.resize, saveAsync };
}

describe('nativePhotoPicker', () => {
  it.each([
    [4000, 3000, { width: 2048 }],
    [3000, 4000, { height: 2048 }],
  ])('limits the longer side of a %ix%i photo', async (width, height, expectedSize) => {
    const { resize } = stubPickedPhotos({ width, height });

    await nativePhotoPicker.pickPhotos(1);

    expect(resize).toHaveBeenCalledWith(expectedSize);
  });

  it('re-encodes a small photo as JPEG without enlarging it', async () => {
    const { resize, saveAsync } = stubPickedPhotos();

    await nativePhotoPicker.pickPhotos(1);

    expect(resize).not.toHaveBeenCalled();
    expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it("deletes the picker's temporary copy", async () => {
    const { pickedFiles } = stubPickedPhotos();

    await nativePhotoPicker.pickPhotos(1);

    expect(pickedFiles[0]?.exists).toBe(false);
  });

  it('returns at most maxPhotoCount photos when the picker ignores the limit', async () => {
    stubPickedPhotos({ photoCount: 3 });

    expect(await nativePhotoPicker.pickPhotos(2)).toHaveLength(2);
  });

  it('resolves with null when the camera is cancelled', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });

    expect(await nativePhotoPicker.takePhoto()).toBeNull();
  });

  it('rejects when the camera fails', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ errorCode: 'camera_unavailable' });

    await expect(nativePhotoPicker.takePhoto()).rejects.toThrow('camera_unavailable');
  });
});
