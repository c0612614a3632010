import type { Photo } from '@saanjh/contracts/media/media';
import { create } from 'zustand';

/** The viewer is closed while `photos` is empty. */
export const usePhotoViewerStore = create<{ photos: Photo[]; initialIndex: number }>(() => ({
  photos: [],
  initialIndex: 0,
}));

export function openPhotoViewer(photos: Photo[], initialIndex = 0): void {
  usePhotoViewerStore.setState({ photos, initialIndex });
}

export function closePhotoViewer(): void {
  usePhotoViewerStore.setState({ photos: [] });
}
