import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/artwork/Avatar';
import { Button } from '../../components/controls/Button';
import { InlineNotice } from '../../components/states/InlineNotice';
import { IconText } from '../../components/text/IconText';
import { getErrorCodeMessage } from '../../i18n/errorMessages';
import { MESSAGE_OUTBOX_KIND, type RoomMessage } from '../../services/chat/messageOutbox';
import type { MessageRowData } from '../../services/chat/roomRows';
import { discardItem, retryItem } from '../../services/outbox/outbox';
import { useTheme } from '../../theme/ThemeProvider';
import { Bubble, isFilledBubble, type BubbleProps } from './Bubble';
import { LetterBubble } from './LetterBubble';
import { MessageBody } from './MessageBody';
import { MessageFooter } from './MessageFooter';
import { createMenuProps } from './messageMenu';
import { PhotoBubble } from './PhotoBubble';
import { ViewOnceBubble } from './ViewOnceBubble';
import { VoiceNotePlayer } from './VoiceNotePlayer';

const AVATAR_SIZE = 28;

function MessageContent(props: BubbleProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { kind, body, photo, voiceNote, waveform, viewOnceState, deletedBy, isWithheld } = props.row.message;

  if (deletedBy) {
    return (
      <View style={tw`outlined rounded-bubble px-3.5 py-2.5`}>
        <IconText icon={Ban}>{t(`chat.message.deletedBy.${deletedBy}`)}</IconText>
      </View>
    );
  }
  if (isWithheld) {
    return (
      <Bubble {...props}>
        <IconText icon={EyeOff}>{t('chat.message.withheld')}</IconText>
        <MessageFooter row={props.row} />
      </Bubble>
    );
  }
  if (kind === 'letter') return <LetterBubble {...props} />;
  if (viewOnceState) return <ViewOnceBubble {...props} viewOnceState={viewOnceState} />;
  if (photo) return <PhotoBubble {...props} photo={photo} />;
  if (voiceNote) {
    return (
      <Bubble {...props} accessible={false} style={tw`w-60 ps-2 pt-1.5`}>
        <VoiceNotePlayer
          voiceNote={voiceNote}
          waveform={waveform}
          isOnPrimary={isFilledBubble(props.row)}
          menuProps={props.menuProps}
          footer={<MessageFooter row={props.row} />}
        />
      </Bubble>
    );
  }
  return (
    <Bubble {...props}>
      <MessageBody row={props.row} body={body ?? ''} />
    </Bubble>
  );
}

function SendFailure({ item }: { item: NonNullable<RoomMessage['outboxItem']> }): ReactNode {
  const { t } = useTranslation();
  if (!item.errorCode) return null;
  return (
    <InlineNotice message={getErrorCodeMessage(item.errorCode)}>
      <Button
        isCompact
        variant="plain"
        label={t('common.discard')}
        onPress={() => discardItem(MESSAGE_OUTBOX_KIND, item)}
      />
      <Button isCompact variant="outlined" label={t('common.retry')} onPress={() => retryItem(item)} />
    </InlineNotice>
  );
}

export function MessageRow({ row }: { row: MessageRowData }): ReactNode {
  const { tw } = useTheme();
  const { sender, outboxItem } = row.message;
  return (
    <View style={tw`gap-1.5 px-4 py-0.75`}>
      <View style={tw.style('flex-row items-end gap-2', row.isOwn ? 'justify-end ps-10' : 'pe-10')}>
        {row.avatar === 'shown' && (
          <Avatar name={sender.displayName} imageUrl={sender.avatarUrl} size={AVATAR_SIZE} />
        )}
        {row.avatar === 'spacer' && <View style={{ width: AVATAR_SIZE }} />}
        <MessageContent row={row} menuProps={createMenuProps(row)} />
      </View>
      {outboxItem && <SendFailure item={outboxItem} />}
    </View>
  );
}
