import { MAX_ALT_TEXT_LENGTH } from '@saanjh/contracts/media/media';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { HorizontalList } from '../../components/layout/HorizontalList';
import { DraftPhotoImage } from '../../components/posts/DraftPhotoImage';
import { getLengthError } from '../../components/posts/lengthError';
import { MediaLabel } from '../../components/text/MediaLabel';
import { getDraftPhotoId, isAiPhoto } from '../../services/posts/postDraft';
import { useTheme } from '../../theme/ThemeProvider';
import { AltTextSheet } from './AltTextSheet';
import { useDraftPhotos } from './useDraftPhotos';

export function DraftPhotoStrip(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { photos, removePhoto } = useDraftPhotos();
  const [altTextSheet, setAltTextSheet] = useState({ photoIndex: 0, isVisible: false });
  if (photos.length === 0) return null;
  return (
    <View style={tw`gap-2`}>
      <HorizontalList>
        {photos.map((photo, photoIndex) => (
          <View key={getDraftPhotoId(photo)}>
            <DraftPhotoImage photo={photo} style={photos.length === 1 ? tw`h-52 w-70` : tw`h-44 w-40`} />
            {isAiPhoto(photo) && (
              <MediaLabel label={t('common.aiGenerated')} style={tw`start-2 top-2.5 max-w-2/3`} />
            )}
            <IconButton
              icon={X}
              variant="overMedia"
              size={30}
              label={t('posts.composer.removePhoto', { number: photoIndex + 1 })}
              onPress={() => removePhoto(photo)}
              style={tw`absolute end-0 top-0`}
            />
            <Button
              isCompact
              icon={photo.altText ? Check : Plus}
              variant={getLengthError(photo.altText, MAX_ALT_TEXT_LENGTH) ? 'danger' : 'overMedia'}
              label={t('posts.composer.altBadge')}
              aria-label={t('posts.composer.describePhoto', { number: photoIndex + 1 })}
              onPress={() => setAltTextSheet({ photoIndex, isVisible: true })}
              style={tw`absolute bottom-1 start-2`}
            />
          </View>
        ))}
      </HorizontalList>
      <AltTextSheet
        {...altTextSheet}
        onClose={() => setAltTextSheet({ ...altTextSheet, isVisible: false })}
      />
    </View>
  );
}
