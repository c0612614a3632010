import { MAX_ALT_TEXT_LENGTH } from '@saanjh/contracts/media/media';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { FormInput } from '../../components/controls/FormInput';
import { Sheet } from '../../components/overlays/Sheet';
import type { SheetProps } from '../../components/overlays/SheetFrame';
import { DraftPhotoImage } from '../../components/posts/DraftPhotoImage';
import { getLengthError } from '../../components/posts/lengthError';
import type { PostDraft } from '../../services/posts/postDraft';
import { useTheme } from '../../theme/ThemeProvider';

interface AltTextSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  photoIndex: number;
}

export function AltTextSheet({ photoIndex, isVisible, onClose }: AltTextSheetProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<PostDraft>();
  const photo = values.photos[photoIndex];
  if (!photo) return null;
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('posts.composer.describePhoto', { number: photoIndex + 1 })}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <DraftPhotoImage photo={photo} style={tw`h-40`} />
      <FormInput
        multiline
        label={t('posts.composer.altText')}
        hint={t('posts.composer.altTextHint')}
        error={getLengthError(photo.altText, MAX_ALT_TEXT_LENGTH)}
        maxGraphemeCount={MAX_ALT_TEXT_LENGTH}
        value={photo.altText}
        onChangeText={(altText) => setFieldValue(`photos.${photoIndex}.altText`, altText)}
      />
    </Sheet>
  );
}
