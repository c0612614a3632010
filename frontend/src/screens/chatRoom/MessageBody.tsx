import { findTextEntities } from '@saanjh/contracts/posts/textEntities';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MemberText } from '../../components/text/MemberText';
import { renderEntityLinks } from '../../components/text/renderEntityLinks';
import type { MessageRowData } from '../../services/chat/roomRows';
import { useTheme } from '../../theme/ThemeProvider';
import { getBubbleColors } from './Bubble';
import { MessageFooter } from './MessageFooter';

/** The text of a message. Its footer shares the line when there is room. */
export function MessageBody({ row, body }: { row: MessageRowData; body: string }): ReactNode {
  const { tw } = useTheme();
  const colors = getBubbleColors(row);

  function renderLinks(text: string): ReactNode {
    const links = findTextEntities(text).filter((entity) => entity.type === 'link');
    return renderEntityLinks(text, links, { color: colors.accent, style: tw`underline` });
  }

  return (
    <View style={tw`flex-row flex-wrap items-end gap-x-2.5`}>
      <MemberText text={body} color={colors.text} renderRun={renderLinks} style={tw`shrink`} />
      <MessageFooter row={row} />
    </View>
  );
}
