import type { Photo } from '@saanjh/contracts/media/media';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;

/** A taller or wider photo is cropped in a list; the viewer shows all of it. */
export function getCroppedAspectRatio({ width, height }: Photo): number {
  return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}
