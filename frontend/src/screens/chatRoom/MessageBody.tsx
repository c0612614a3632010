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

// The capture group makes `split` return each link at an odd index. A link never ends with punctuation.
const LINK_PATTERN = /(https:\/\/\S*[^\s.,;:!?)'"।۔])/;

/** The text of a message. Its footer shares the line when there is room. */
export function MessageBody({ row, body }: { row: MessageRowData; body: string }): ReactNode {
  const { tw } = useTheme();
  const colors = getBubbleColors(row);

  function renderLink(url: string, key: number): ReactNode {
    const openLink = (): Promise<void> => getPlatform().sharing.openExternalUrl(url).catch(showErrorToast);
    return (
      <Text key={key} role="link" color={colors.accent} onPress={openLink} style={tw`underline`}>
        {url}
      </Text>
    );
  }

  return (
    <View style={tw`flex-row flex-wrap items-end gap-x-2.5`}>
      <MemberText
        text={body}
        color={colors.text}
        renderRun={(run) =>
          run.split(LINK_PATTERN).map((part, index) => (index % 2 === 1 ? renderLink(part, index) : part))
        }
        style={tw`shrink`}
      />
      <MessageFooter row={row} />
    </View>
  );
}
