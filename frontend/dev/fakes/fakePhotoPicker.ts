import { MAX_PHOTO_DIMENSION } from '@saanjh/contracts/media/media';
import type { LocalPhoto, PhotoPicker } from '../../src/platform/files';
import { createLandscapePalette } from '../../src/theme/colors';
import { THEME_TOKENS } from '../../src/theme/themeTokens';
import { useDeviceSettings } from './fakeDevice';
import { saveFakeFile } from './fakeFiles';

const THEMES = Object.values(THEME_TOKENS);
let drawnPhotoCount = 0;

async function saveCanvas(canvas: OffscreenCanvas): Promise<LocalPhoto> {
  return {
    ...(await saveFakeFile(await canvas.convertToBlob({ type: 'image/jpeg' }))),
    width: canvas.width,
    height: canvas.height,
  };
}

async function resizePhoto(file: File): Promise<LocalPhoto> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_DIMENSION / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return saveCanvas(canvas);
}

/** Draws a landscape in the colours of the next theme. */
function drawPhoto(): Promise<LocalPhoto> {
  drawnPhotoCount += 1;
  const { sky, sun, ridges } = createLandscapePalette(
    THEMES[drawnPhotoCount % THEMES.length] ?? THEME_TOKENS.dawn,
  );
  const canvas = new OffscreenCanvas(800, 600);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  const skyGradient = context.createLinearGradient(0, 0, 0, 380);
  sky.forEach((color, index) => skyGradient.addColorStop(index / (sky.length - 1), color));
  context.fillStyle = skyGradient;
  context.fillRect(0, 0, 800, 600);
  context.fillStyle = sun;
  context.fill(new Path2D('M400 250a60 60 0 1 0 120 0a60 60 0 1 0-120 0'));
  ridges.forEach((color, index) => {
    context.fillStyle = color;
    context.fill(
      new Path2D(`M0 ${320 + index * 70}q200 ${(index + drawnPhotoCount) % 2 ? 60 : -70} 400 0t400 0V600H0z`),
    );
  });
  return saveCanvas(canvas);
}

function chooseFiles(isMultiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: isMultiple,
    });
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

export const fakePhotoPicker: PhotoPicker = {
  async pickPhotos(maxPhotoCount) {
    const { pickedPhotoCount } = useDeviceSettings.getState();
    if (pickedPhotoCount !== null)
      return Promise.all(Array.from({ length: Math.min(pickedPhotoCount, maxPhotoCount) }, drawPhoto));
    return Promise.all((await chooseFiles(maxPhotoCount > 1)).slice(0, maxPhotoCount).map(resizePhoto));
  },
  takePhoto: drawPhoto,
};
