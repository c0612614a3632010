import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../artwork/Icon';
import { Text } from '../text/Text';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  label: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  /** A pill for headers and rows. Its touch target is still 44 points high. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  isDisabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { tw, colors, isLargeText } = useTheme();
  const { classNames, contentColor } = BUTTON_VARIANTS[variant];
  const shapeClassNames = isCompact
    ? 'min-h-9 rounded-pill px-3.5 py-1'
    : 'min-h-12 rounded-control px-4.5 py-2';
  // At a large text size, the label of a full button needs the whole width.
  const isIconShown = isCompact || !isLargeText;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[tw`min-h-11 max-w-full justify-center`, style]}
      {...props}
    >
      <View style={tw.style('justify-center', shapeClassNames, classNames, isDisabled && 'opacity-45')}>
        <View
          style={tw.style(
            'flex-row items-center justify-center',
            isCompact ? 'gap-1.5' : 'gap-2',
            isBusy && 'opacity-0',
          )}
        >
          {icon && isIconShown && <Icon icon={icon} size={isCompact ? 16 : 18} color={contentColor} />}
          <Text
            variant={isCompact ? 'secondary' : 'body'}
            weight="semibold"
            color={contentColor}
            align="center"
            maxScale={isCompact ? 1.5 : undefined}
            style={tw`shrink`}
          >
            {label}
          </Text>
        </View>
        {isBusy && <ActivityIndicator color={colors[contentColor]} style={tw`absolute inset-0`} />}
      </View>
    </Touchable>
  );
}
