import type { Conversation } from '@saanjh/contracts/chat/conversations';
import { MAX_MESSAGE_LENGTH, messageBodySchema } from '@saanjh/contracts/chat/messages';
import { Image } from 'expo-image';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { TextInput } from '../../components/controls/TextInput';
import { ListGroup } from '../../components/layout/ListGroup';
import { SwitchRow } from '../../components/layout/SwitchRow';
import { Sheet } from '../../components/overlays/Sheet';
import { InlineNotice } from '../../components/states/InlineNotice';
import { LengthCounter } from '../../components/text/LengthCounter';
import type { LocalPhoto } from '../../platform/files';
import { getPlatform } from '../../platform/platformServices';
import { enqueueMessage } from '../../services/chat/messageOutbox';
import { discardLocalFile } from '../../services/media/localFiles';
import { useTheme } from '../../theme/ThemeProvider';

interface SendPhotoSheetProps {
  conversation: Conversation;
  photo: LocalPhoto;
  onHidden(): void;
}

export function SendPhotoSheet({ conversation, photo, onHidden }: SendPhotoSheetProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<'sent' | 'cancelled'>();
  const [caption, setCaption] = useState('');
  const [viewOnce, setViewOnce] = useState(false);
  const body = viewOnce || caption.trim() === '' ? undefined : caption.trim();

  function sendPhoto(): void {
    enqueueMessage(conversation.id, { kind: 'image', photo, body, viewOnce });
    setOutcome('sent');
  }

  function cancelPhoto(): void {
    if (outcome) return;
    discardLocalFile(photo);
    setOutcome('cancelled');
  }

  const isCaptionValid = messageBodySchema.optional().safeParse(body).success;
  return (
    <Sheet
      isVisible={!outcome}
      onClose={cancelPhoto}
      onHidden={onHidden}
      footer={
        <Button
          label={t('common.send')}
          isDisabled={outcome !== undefined || !isCaptionValid}
          onPress={sendPhoto}
        />
      }
    >
      <Image
        source={{ uri: getPlatform().files.getUri(photo) }}
        cachePolicy="none"
        contentFit="contain"
        accessibilityLabel={t('media.photo')}
        style={[
          tw.style('w-full rounded-card bg-surfaceMuted', isLargeText ? 'max-h-32' : 'max-h-72'),
          { aspectRatio: Math.max(photo.width / photo.height, 4 / 3) },
        ]}
      />
      {conversation.memberCount > 1 && (
        <ListGroup>
          <SwitchRow
            icon={CircleDashed}
            title={t('chat.viewOnce.label')}
            subtitle={t('chat.viewOnce.hint')}
            isOn={viewOnce}
            onChange={setViewOnce}
          />
        </ListGroup>
      )}
      {viewOnce ? (
        <InlineNotice tone="warning" icon={ScanEye} message={t('chat.viewOnce.warning')} />
      ) : (
        <TextInput
          placeholder={t('chat.photo.caption')}
          value={caption}
          onChangeText={setCaption}
          style={tw`outlined min-h-12 rounded-tile bg-surface px-4`}
        />
      )}
      {!isCaptionValid && <LengthCounter text={caption} maxGraphemeCount={MAX_MESSAGE_LENGTH} />}
    </Sheet>
  );
}
