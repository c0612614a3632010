import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { MessageStateMark } from '../../components/chat/MessageStateMark';
import { Text } from '../../components/text/Text';
import { formatTime } from '../../i18n/dates';
import type { MessageRowData } from '../../services/chat/roomRows';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { getBubbleColors } from './Bubble';

interface MessageFooterProps {
  row: MessageRowData;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** The time of a message, with its state for the sender. */
export function MessageFooter({
  row,
  color = getBubbleColors(row).secondary,
  style,
}: MessageFooterProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { message, state } = row;

  // Not `grow`: on a phone, a child that grows stretches a view-once bubble to the full width.
  return (
    <View style={[tw`flex-row items-center gap-1`, { marginStart: 'auto' }, style]}>
      {message.outboxItem?.errorCode ? (
        <Text variant="caption" color="danger" maxScale={1.4}>
          {t('chat.message.notSent')}
        </Text>
      ) : (
        <>
          <Text variant="caption" color={color} maxScale={1.4}>
            {state === 'queued' ? t('chat.message.states.queued') : formatTime(message.createdAt)}
          </Text>
          {state && <MessageStateMark state={state} color={color} />}
        </>
      )}
    </View>
  );
}
