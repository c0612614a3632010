import { findTextEntities } from '@saanjh/contracts/posts/textEntities';
import { isWithinLength } from '@saanjh/contracts/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MemberText } from '../../components/text/MemberText';
import { renderEntityLinks } from '../../components/text/renderEntityLinks';
import type { MessageRowData } from '../../services/chat/roomRows';
import { useTheme } from '../../theme/ThemeProvider';
import { getBubbleColors } from './Bubble';
import { MessageFooter } from './MessageFooter';

// A row that wraps takes the full width, so longer text gets a column, which is only as wide as the text.
const MAX_INLINE_BODY_LENGTH = 20;

/** The text of a message. A short one shares its line with the footer. */
export function MessageBody({ row, body }: { row: MessageRowData; body: string }): ReactNode {
  const { tw } = useTheme();
  const colors = getBubbleColors(row);

  function renderLinks(text: string): ReactNode {
    const links = findTextEntities(text).filter((entity) => entity.type === 'link');
    return renderEntityLinks(text, links, { color: colors.accent, style: tw`underline` });
  }

  return (
    <View style={isWithinLength(body, MAX_INLINE_BODY_LENGTH) && tw`flex-row flex-wrap items-end gap-x-2.5`}>
      <MemberText text={body} color={colors.text} renderRun={renderLinks} style={tw`shrink`} />
      <MessageFooter row={row} />
    </View>
  );
}
