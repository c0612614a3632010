import type { Message } from '@saanjh/contracts/chat/messages';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Photo } from '../../components/media/Photo';
import { openPhotoViewer } from '../../store/photoViewer';
import { useTheme } from '../../theme/ThemeProvider';
import { Bubble, type BubbleProps } from './Bubble';
import { MessageBody } from './MessageBody';
import { MessageFooter } from './MessageFooter';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

export function PhotoBubble({
  photo,
  ...props
}: BubbleProps & { photo: NonNullable<Message['photo']> }): ReactNode {
  const { tw } = useTheme();
  const { row } = props;
  const aspectRatio = Math.min(Math.max(photo.width / photo.height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return (
    <Bubble {...props} onPress={() => openPhotoViewer([photo])} style={tw`w-64 py-0 pe-0 ps-0`}>
      <Photo photo={photo} size="thumbnail" style={{ aspectRatio }} />
      {row.message.body === null ? (
        <MessageFooter
          row={row}
          color="onMedia"
          style={tw`absolute bottom-2 end-2 rounded-pill bg-scrim px-2 py-0.5`}
        />
      ) : (
        <View style={tw`px-3.5 py-2`}>
          <MessageBody row={row} body={row.message.body} />
        </View>
      )}
    </Bubble>
  );
}
