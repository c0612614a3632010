import type { ReactNode } from 'react';
import { createImageSource } from '../../services/imageSources';
import { closePhotoViewer, usePhotoViewerStore } from '../../store/photoViewer';
import { PhotoViewer } from './PhotoViewer';

export function PhotoViewerHost(): ReactNode {
  const { photos, initialIndex } = usePhotoViewerStore();
  if (photos.length === 0) return null;
  const images = photos.map((photo) => ({
    ...photo,
    source: createImageSource(photo.url),
    placeholder: createImageSource(photo.thumbnailUrl),
  }));
  return <PhotoViewer images={images} initialIndex={initialIndex} onClose={closePhotoViewer} />;
}
