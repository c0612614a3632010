import { findTextEntities } from '@saanjh/contracts/posts/textEntities';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MemberText } from '../../components/text/MemberText';
import { Text } from '../../components/text/Text';
import { getPlatform } from '../../platform/platformServices';
import type { MessageRowData } from '../../services/chat/roomRows';
import { showErrorToast } from '../../store/toasts';
import { useTheme } from '../../theme/ThemeProvider';
import { getBubbleColors } from './Bubble';
import { MessageFooter } from './MessageFooter';

/** The text of a message. Its footer shares the line when there is room. */
export function MessageBody({ row, body }: { row: MessageRowData; body: string }): ReactNode {
  const { tw } = useTheme();
  const colors = getBubbleColors(row);

  function renderLinks(text: string): ReactNode {
    const links = findTextEntities(text).filter((entity) => entity.type === 'link');
    const nodes = links.flatMap(({ value, start, end }, index) => [
      text.slice(links[index - 1]?.end, start),
      <Text
        key={start}
        role="link"
        color={colors.accent}
        onPress={() => getPlatform().sharing.openExternalUrl(value).catch(showErrorToast)}
        style={tw`underline`}
      >
        {text.slice(start, end)}
      </Text>,
    ]);
    return [...nodes, text.slice(links.at(-1)?.end)];
  }

  return (
    <View style={tw`flex-row flex-wrap items-end gap-x-2.5`}>
      <MemberText text={body} color={colors.text} renderRun={renderLinks} style={tw`shrink`} />
      <MessageFooter row={row} />
    </View>
  );
}
