import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/artwork/Icon';
import { Text } from '../../../components/text/Text';
import { useTheme } from '../../../theme/ThemeProvider';

const MAX_SCALE = 1.5;
const BASE_DIAMETER = 18;
const WARNING_ICON_SIZE = 11;

export function getSourceNumberSize(
  fontScale: number,
  isUnsupported: boolean,
): { width: number; height: number } {
  const height = BASE_DIAMETER * Math.min(fontScale, MAX_SCALE);
  return { width: isUnsupported ? height + WARNING_ICON_SIZE + 4 : height, height };
}

/** A source's number in a pill. An unsupported one differs in shape as well as in colour. */
export function SourceNumber({
  index,
  isUnsupported = false,
}: {
  index: number;
  isUnsupported?: boolean;
}): ReactNode {
  const { tw, fontScale } = useTheme();

  return (
    <View
      style={[
        tw.style(
          'flex-row items-center justify-center gap-0.5 rounded-pill',
          isUnsupported ? 'border border-warning bg-warningSubtle' : 'bg-primarySubtle',
        ),
        getSourceNumberSize(fontScale, isUnsupported),
      ]}
    >
      {isUnsupported && <Icon icon={TriangleAlert} size={WARNING_ICON_SIZE} color="warning" />}
      <Text
        variant="micro"
        weight="semibold"
        color={isUnsupported ? 'warning' : 'primary'}
        maxScale={MAX_SCALE}
      >
        {index}
      </Text>
    </View>
  );
}
