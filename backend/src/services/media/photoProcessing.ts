import { MAX_PHOTO_DIMENSION, PHOTO_CONTENT_TYPES } from '@saanjh/contracts/media/media';
import { limitFunction } from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { ValidationError } from '../../errors';

const THUMBNAIL_DIMENSION = 640;
const THUMBHASH_INPUT_DIMENSION = 64;
const JPEG_QUALITY = 84;
const MAX_INPUT_PIXEL_COUNT = 64_000_000;
// Each photo holds tens of megabytes, and one of the four threads that also resolve host names and read files.
const CONCURRENT_PHOTO_COUNT = 2;

// IPTC's term for AI-generated media, which photo tools and other platforms read.
const AI_SOURCE_TYPE = 'http://cv.iptc.org/newscodes/digitalsourcetype/trainedAlgorithmicMedia';
const AI_SOURCE_TYPE_PATTERN = /digitalsourcetype\/\w*trainedAlgorithmicMedia/i;
const AI_GENERATED_XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/">
  <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
    <rdf:Description rdf:about="" xmlns:Iptc4xmpExt="http://iptc.org/std/Iptc4xmpExt/2008-02-29/"
      Iptc4xmpExt:DigitalSourceType="${AI_SOURCE_TYPE}"/>
  </rdf:RDF>
</x:xmpmeta>`;

// Each image is processed once, so the operation cache would only hold memory.
sharp.cache(false);

export interface ProcessedPhoto {
  fileBytes: Buffer;
  thumbnailBytes: Buffer;
  width: number;
  height: number;
  thumbhash: string;
  aiGenerated: boolean;
}

function resizeToFit(bytes: Buffer, maxDimension: number): Sharp {
  // Some phone cameras write JPEGs that decode with a warning, which sharp rejects by default.
  return sharp(bytes, { autoOrient: true, failOn: 'truncated', limitInputPixels: MAX_INPUT_PIXEL_COUNT })
    .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
}

/** sharp converts to sRGB and writes none of the input's metadata. */
function encodeJpeg(image: Sharp, aiGenerated: boolean): Sharp {
  return (aiGenerated ? image.withXmp(AI_GENERATED_XMP) : image).jpeg({ quality: JPEG_QUALITY });
}

async function computeThumbhash(bytes: Buffer): Promise<string> {
  const { data, info } = await resizeToFit(bytes, THUMBHASH_INPUT_DIMENSION)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

function throwInvalidPhoto(): never {
  throw new ValidationError(
    'photo_invalid',
    `photo must be a complete JPEG, PNG or WebP file of at most ${MAX_INPUT_PIXEL_COUNT} pixels`,
  );
}

async function encodePhoto(bytes: Buffer, isFromImageModel: boolean): Promise<ProcessedPhoto> {
  const { format, xmp } = await sharp(bytes, { failOn: 'truncated' }).metadata().catch(throwInvalidPhoto);
  if (!PHOTO_CONTENT_TYPES.some((contentType) => contentType === `image/${format}`)) throwInvalidPhoto();

  const aiGenerated = isFromImageModel || AI_SOURCE_TYPE_PATTERN.test(xmp?.toString() ?? '');
  const { data: fileBytes, info } = await encodeJpeg(resizeToFit(bytes, MAX_PHOTO_DIMENSION), aiGenerated)
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidPhoto);
  const thumbnailBytes = await encodeJpeg(
    resizeToFit(fileBytes, THUMBNAIL_DIMENSION),
    aiGenerated,
  ).toBuffer();
  const thumbhash = await computeThumbhash(thumbnailBytes);
  return { fileBytes, thumbnailBytes, width: info.width, height: info.height, thumbhash, aiGenerated };
}

/** Re-encodes `bytes` as upright JPEGs. An AI mark in the input's metadata is kept, whatever `isFromImageModel` says. */
export const processPhoto = limitFunction(encodePhoto, { concurrency: CONCURRENT_PHOTO_COUNT });
