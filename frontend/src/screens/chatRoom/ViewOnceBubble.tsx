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

const UNOPENED_MARK_SIZE = 34;
const USED_MARK_SIZE = 20;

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
  const markSize = isUnopened ? UNOPENED_MARK_SIZE : USED_MARK_SIZE;

  return (
    <Bubble
      {...props}
      onPress={isUnopened && !isOwn ? () => openPhoto(message) : undefined}
      style={tw`flex-row flex-wrap items-end gap-x-3`}
    >
      <View style={tw`shrink flex-row items-center gap-2`}>
        <View aria-hidden style={[tw`items-center justify-center`, { width: markSize, height: markSize }]}>
          {loadingMessageId === message.id ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon icon={CircleDashed} size={markSize} color={isUnopened ? accent : secondary} />
          )}
          {isUnopened && (
            <Text variant="secondary" weight="semibold" maxScale={1} color={accent} style={tw`absolute`}>
              1
            </Text>
          )}
        </View>
        <View style={tw`shrink`}>
          {isUnopened && (
            <Text weight="semibold" color={text}>
              {t('media.photo')}
            </Text>
          )}
          <Text variant={isUnopened ? 'secondary' : 'body'} color={secondary}>
            {getViewOnceLabel(viewOnceState)}
          </Text>
        </View>
      </View>
      <MessageFooter row={props.row} />
    </Bubble>
  );
}
