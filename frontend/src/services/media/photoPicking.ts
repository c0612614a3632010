import { t } from 'i18next';
import Camera from 'lucide-react-native/icons/camera';
import Settings from 'lucide-react-native/icons/settings';
import type { LocalPhoto } from '../../platform/files';
import { getPlatform } from '../../platform/platformServices';
import { askMenuChoice } from '../../store/dialogs';
import { showToast } from '../../store/toasts';
import { reportUnexpectedError } from '../errorReports';
import { ensurePermission } from '../permissions';

function handlePickerError(error: unknown): LocalPhoto[] {
  reportUnexpectedError(error);
  showToast(t('errors.photo_invalid'));
  return [];
}

/** Resolves with one photo, or with none when the member cancels or denies the camera. */
export async function takePhoto(): Promise<LocalPhoto[]> {
  if (!(await ensurePermission('camera'))) return [];
  return getPlatform()
    .photoPicker.takePhoto()
    .then((photo) => (photo ? [photo] : []), handlePickerError);
}

/** Explains why the photo library is needed, and offers Settings and, unless it is denied too, the camera. */
async function offerCameraFallback(): Promise<LocalPhoto[]> {
  const { permissions } = getPlatform();
  const isCameraAllowed = (await permissions.getStatus('camera')) !== 'denied';
  const cameraItem = { icon: Camera, label: t('media.takePhoto'), onSelect: takePhoto };
  const settingsItem = {
    icon: Settings,
    label: t('common.permissions.openSettings'),
    onSelect: permissions.openSettings,
  };
  const chosenItem = await askMenuChoice({
    title: t('common.permissions.photos.title'),
    message: t('common.permissions.photos.message'),
    items: [settingsItem, isCameraAllowed && cameraItem],
  });
  if (chosenItem === cameraItem) return takePhoto();
  await chosenItem?.onSelect();
  return [];
}

/** Resolves with no photos when the member cancels. */
export async function pickPhotos(maxPhotoCount: number): Promise<LocalPhoto[]> {
  const { permissions, photoPicker } = getPlatform();
  if ((await permissions.requestPermission('photos')) !== 'granted') return offerCameraFallback();
  return photoPicker.pickPhotos(maxPhotoCount).catch(handlePickerError);
}
