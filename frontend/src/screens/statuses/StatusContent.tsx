import type { Status } from '@saanjh/contracts/social/statuses';
import { Image } from 'expo-image';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GradientFill } from '../../components/artwork/GradientFill';
import { Icon } from '../../components/artwork/Icon';
import { Photo } from '../../components/media/Photo';
import { MemberText } from '../../components/text/MemberText';
import { STATUS_GRADIENTS } from '../../theme/statusColors';
import { useTheme } from '../../theme/ThemeProvider';
import { getStatusTextVariant } from './statusTypography';

// A photo at least this tall loses little when it is cropped to fill the screen.
const MAX_COVER_ASPECT_RATIO = 0.6;

/** Fills its parent with the gradient or the photo of `status`. */
export function StatusBackdrop({
  status: { photo, background },
  onLoadEnd,
}: {
  status: Status;
  onLoadEnd(): void;
}): ReactNode {
  const { tw } = useTheme();
  if (!photo) return <GradientFill colors={STATUS_GRADIENTS[background]} />;
  return (
    <>
      <Image aria-hidden source={{ thumbhash: photo.thumbhash }} style={tw`absolute inset-0 opacity-50`} />
      <Photo
        photo={photo}
        contentFit={photo.width / photo.height <= MAX_COVER_ASPECT_RATIO ? 'cover' : 'contain'}
        onLoadEnd={onLoadEnd}
        style={tw`absolute inset-0 bg-transparent`}
      />
    </>
  );
}

export function StatusText({ status: { kind, text, attribution } }: { status: Status }): ReactNode {
  const { tw } = useTheme();
  if (text === '') return null;
  if (kind === 'photo') {
    return (
      <View style={tw`grow items-center justify-end px-4 pb-11`}>
        <MemberText
          text={text}
          variant="reading"
          maxScale={1.5}
          color="onMedia"
          align="center"
          style={tw`rounded-tile bg-scrim px-4 py-2`}
        />
      </View>
    );
  }
  return (
    <View style={tw`grow items-center justify-center gap-3 p-7`}>
      {kind === 'quote' && <Icon icon={Quote} size={32} color="onMedia" />}
      <MemberText
        text={text}
        variant={getStatusTextVariant(text)}
        color="onMedia"
        align="center"
        style={tw`self-stretch`}
      />
      {attribution !== '' && (
        <MemberText text={attribution} color="onMedia" align="center" style={tw`self-stretch`} />
      )}
    </View>
  );
}
