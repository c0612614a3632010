import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import { useDeviceStatus } from '../../store/deviceStatus';
import { useTheme } from '../../theme/ThemeProvider';
import { PrivacyCover } from '../lock/PrivacyCover';
import { MediaLabel } from '../text/MediaLabel';
import { PhotoViewerControls } from './PhotoViewerControls';
import { ZoomableGallery, type ZoomableGalleryProps } from './ZoomableGallery';

type PhotoViewerProps = Pick<ZoomableGalleryProps, 'images' | 'initialIndex' | 'isPrivate' | 'onClose'>;

/** Covers the screen while it is mounted. For stored photos, call `openPhotoViewer` instead. */
export function PhotoViewer(props: PhotoViewerProps): ReactNode {
  const { images, initialIndex = 0, onClose } = props;
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const image = images[index];

  // A native modal would otherwise stay above the app lock.
  useEffect(
    () => useDeviceStatus.subscribe((status) => status.lifecycleState === 'background' && onClose()),
    [onClose],
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={tw`flex-1`}>
        <ZoomableGallery
          {...props}
          ref={galleryRef}
          onIndexChange={setIndex}
          onTap={() => setAreControlsVisible((areVisible) => !areVisible)}
        />
        {areControlsVisible && (
          <PhotoViewerControls
            index={index}
            imageCount={images.length}
            altText={image?.altText}
            onSelectIndex={(newIndex) => galleryRef.current?.setIndex(newIndex)}
            onClose={onClose}
          />
        )}
        {image?.aiGenerated && (
          <MediaLabel label={t('common.aiGenerated')} style={[tw`start-4 mt-16`, { top }]} />
        )}
      </GestureHandlerRootView>
      <PrivacyCover />
    </Modal>
  );
}
