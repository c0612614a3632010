import type { ViewOnceState } from '@saanjh/contracts/chat/messages';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '../../components/artwork/Icon';
import { getViewOnceLabel } from '../../components/chat/conversationText';
import { Text } from '../../components/text/Text';
import { useTheme } from '../../theme/ThemeProvider';
import { Bubble, getBubbleColors, type BubbleProps } from './Bubble';
import { MessageFooter } from './MessageFooter';
import { useViewOnce } from './ViewOnceProvider';

const MARK_SIZE = 28;

export function ViewOnceBubble({
  viewOnceState,
  ...props
}: BubbleProps & { viewOnceState: ViewOnceState }): ReactNode {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const { openPhoto, loadingMessageId } = useViewOnce();
  const { message, isOwn } = props.row;
  const { text, secondary, accent } = getBubbleColors(props.row);
  const isUnopened = viewOnceState === 'unopened';

  return (
    <Bubble
      {...props}
      onPress={isUnopened && !isOwn ? () => openPhoto(message) : undefined}
      style={tw`flex-row flex-wrap items-center gap-x-2`}
    >
      <View aria-hidden style={[tw`items-center justify-center`, { width: MARK_SIZE, height: MARK_SIZE }]}>
        {loadingMessageId === message.id ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon
            icon={CircleDashed}
            size={isUnopened ? MARK_SIZE : 22}
            color={isUnopened ? accent : secondary}
          />
        )}
        {isUnopened && (
          <Text variant="micro" color={accent} style={tw`absolute`}>
            1
          </Text>
        )}
      </View>
      {isUnopened && (
        <Text weight="semibold" color={text}>
          {t('media.photo')}
        </Text>
      )}
      <Text color={secondary}>{getViewOnceLabel(viewOnceState)}</Text>
      <MessageFooter row={props.row} style={tw`self-end ps-1`} />
    </Bubble>
  );
}
