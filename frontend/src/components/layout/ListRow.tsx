import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../artwork/Icon';
import { IconTile } from '../artwork/IconTile';
import { Touchable, type TouchableProps } from '../controls/Touchable';
import { Text } from '../text/Text';

export interface ListRowProps extends Pick<TouchableProps, 'onPress' | 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Replaces the chevron that a row with `onPress` shows. Null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A row of a `ListGroup`. */
export function ListRow({
  title,
  subtitle,
  icon,
  trailing,
  isDestructive,
  isDisabled,
  ...touchableProps
}: ListRowProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  const Container = touchableProps.onPress ? Touchable : View;
  const hasChevron = trailing === undefined && Boolean(touchableProps.onPress);
  const trailingContent = hasChevron ? (
    <Icon icon={ChevronRight} size={18} color="textSecondary" isDirectional />
  ) : (
    trailing
  );
  // The subtitle keeps its contrast, because it says why the row is disabled.
  const disabledStyle = isDisabled && tw`opacity-50`;
  return (
    <Container
      {...touchableProps}
      disabled={isDisabled}
      style={tw`min-h-15 flex-row items-center gap-3 border-t border-border px-4 py-3`}
    >
      {icon && !isLargeText && (
        <View style={[!touchableProps.onPress && tw`self-start`, disabledStyle]}>
          <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />
        </View>
      )}
      <View style={tw`flex-1`}>
        <Text weight="semibold" color={isDestructive ? 'danger' : 'text'} style={disabledStyle}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailingContent ? <View style={disabledStyle}>{trailingContent}</View> : null}
    </Container>
  );
}
