import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../artwork/Icon';
import { Text } from '../text/Text';
import { BackButton } from './BackButton';

const BUTTON_WIDTH = 44;

interface ScreenHeaderProps {
  title: string;
  titleIcon?: LucideIcon;
  isModal?: boolean;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

/** Back, a centred title and actions, for a screen above the tabs. */
export function ScreenHeader({ title, titleIcon, isModal, children }: ScreenHeaderProps): ReactNode {
  const { tw } = useTheme();
  const [actionsWidth, setActionsWidth] = useState(BUTTON_WIDTH);
  return (
    <View style={tw`min-h-15 flex-row items-center gap-2 px-3.5 py-1`}>
      {/* Grows to the width of the actions, to centre the title, but only into space that the title leaves. */}
      <View style={[tw`items-start`, { maxWidth: actionsWidth, flexGrow: 1000 }]}>
        <BackButton isModal={isModal} />
      </View>
      <View style={tw`shrink grow flex-row items-center justify-center gap-1.5`}>
        {titleIcon && <Icon icon={titleIcon} size={15} />}
        <Text
          role="heading"
          variant="section"
          align="center"
          numberOfLines={2}
          maxScale={1.3}
          style={tw`shrink`}
        >
          {title}
        </Text>
      </View>
      <View
        style={tw`min-w-11 max-w-1/2 flex-row items-center justify-end gap-1`}
        onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
      >
        {children}
      </View>
    </View>
  );
}
