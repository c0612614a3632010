import { MAX_POST_PHOTO_COUNT } from '@saanjh/contracts/posts/posts';
import { useFormikContext } from 'formik';
import { deleteDraftFiles, type DraftPhoto, type PostDraft } from '../../services/posts/postDraft';

interface DraftPhotos {
  photos: DraftPhoto[];
  /** Zero when the draft has a poll. */
  remainingPhotoCount: number;
  addPhotos(sources: DraftPhoto['source'][]): void;
  removePhoto(photo: DraftPhoto): void;
}

/** The photos of the surrounding composer form. */
export function useDraftPhotos(): DraftPhotos {
  const { values, setValues } = useFormikContext<PostDraft>();
  return {
    photos: values.photos,
    remainingPhotoCount: values.poll ? 0 : MAX_POST_PHOTO_COUNT - values.photos.length,
    addPhotos(sources) {
      const addedPhotos = sources.map((source) => ({ source, altText: '' }));
      void setValues((draft) => ({
        ...draft,
        photos: [...draft.photos, ...addedPhotos].slice(0, MAX_POST_PHOTO_COUNT),
      }));
    },
    removePhoto(removedPhoto) {
      void setValues((draft) => ({
        ...draft,
        photos: draft.photos.filter((photo) => photo !== removedPhoto),
      }));
      deleteDraftFiles([removedPhoto]);
    },
  };
}
