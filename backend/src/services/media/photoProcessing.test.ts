import sharp, { type Sharp } from 'sharp';
import { describe, expect, it } from 'vitest';
import { drawLandscape } from '../../../dev/illustrations';
import { processPhoto } from './photoProcessing';

function createImage(width: number, height: number, background = 'orange'): Sharp {
  return sharp({ create: { width, height, channels: 4, background } });
}

describe('a 4000×3000 JPEG with orientation 6 and GPS', async () => {
  const cameraPhoto = await createImage(4000, 3000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 58/1 18/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const photo = await processPhoto(cameraPhoto, false);

  it('becomes an upright 1536×2048 file', async () => {
    expect(await sharp(photo.fileBytes).metadata()).toMatchObject({ width: 1536, height: 2048 });
  });

  it('gets a 480×640 thumbnail', async () => {
    expect(await sharp(photo.thumbnailBytes).metadata()).toMatchObject({ width: 480, height: 640 });
  });

  it('loses its EXIF block', async () => {
    expect((await sharp(cameraPhoto).metadata()).exif).toBeDefined();
    expect((await sharp(photo.fileBytes).metadata()).exif).toBeUndefined();
  });
});

describe('processPhoto', () => {
  it('does not enlarge a small photo', async () => {
    const photo = await processPhoto(await createImage(30, 20).webp().toBuffer(), false);

    expect(photo).toMatchObject({ width: 30, height: 20 });
  });

  it.each<[string, (image: Sharp) => Promise<Buffer>]>([
    ['a progressive JPEG', (image) => image.jpeg({ progressive: true }).toBuffer()],
    ['a Display P3 JPEG', (image) => image.withIccProfile('p3').jpeg().toBuffer()],
    [
      'a JPEG with a video appended',
      async (image) => Buffer.concat([await image.jpeg().toBuffer(), Buffer.alloc(999, 'ftyp')]),
    ],
    ['a 16-bit PNG', (image) => image.toColourspace('rgb16').png().toBuffer()],
    ['a palette PNG', (image) => image.png({ palette: true }).toBuffer()],
  ])('keeps the colour of %s', async (_description, encodeImage) => {
    const photo = await processPhoto(await encodeImage(createImage(1, 1, 'rgb(200, 120, 80)')), false);

    const expectedChannels = [200, 120, 80].map((channel) => expect.closeTo(channel, -1));
    expect([...(await sharp(photo.fileBytes).raw().toBuffer())]).toEqual(expectedChannels);
  });

  it('accepts a greyscale strip whose thumbnail is under one pixel high', async () => {
    const bytes = await createImage(8192, 4).toColourspace('b-w').jpeg().toBuffer();

    expect(await processPhoto(bytes, false)).toMatchObject({ width: 2048, height: 1 });
  });

  it('converts a CMYK JPEG to sRGB', async () => {
    const photo = await processPhoto(await createImage(8, 8).toColourspace('cmyk').jpeg().toBuffer(), false);

    expect((await sharp(photo.fileBytes).metadata()).space).toBe('srgb');
  });

  it('fills transparent pixels with white', async () => {
    const photo = await processPhoto(await createImage(1, 1, 'transparent').png().toBuffer(), false);

    expect([...(await sharp(photo.fileBytes).raw().toBuffer())]).toEqual([255, 255, 255]);
  });

  it('writes the IPTC source type into an AI image', async () => {
    const photo = await processPhoto(await createImage(8, 8).png().toBuffer(), true);

    expect((await sharp(photo.fileBytes).metadata()).xmp?.toString()).toContain('trainedAlgorithmicMedia');
  });

  it.each([
    ['text', async () => Buffer.from('not a photo')],
    ['SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
    ['a truncated JPEG', async () => (await drawLandscape('dusk')).subarray(0, 5000)],
  ])('rejects %s', async (_description, createBytes) => {
    await expect(processPhoto(await createBytes(), false)).rejects.toMatchObject({ code: 'photo_invalid' });
  });
});
