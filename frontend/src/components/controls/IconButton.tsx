import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconProps } from '../artwork/Icon';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Touchable, type TouchableProps } from './Touchable';

const MAX_ICON_SIZE = 26;

export interface IconButtonProps extends Omit<TouchableProps, 'children' | 'disabled'>, IconProps {
  /** What a screen reader says. */
  label: string;
  variant?: ButtonVariant;
  /** The diameter of the visible shape. The touch target is at least 44 points. */
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  size = 40,
  color,
  isFilled,
  isDirectional,
  isDisabled,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { tw } = useTheme();
  const { classNames, contentColor } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[tw`min-h-11 min-w-11 items-center justify-center`, style]}
      {...props}
    >
      <View
        style={[
          tw.style('items-center justify-center rounded-pill', classNames, isDisabled && 'opacity-45'),
          { width: size, height: size },
        ]}
      >
        <Icon
          icon={icon}
          size={Math.min(Math.round(size * 0.49), MAX_ICON_SIZE)}
          color={color ?? contentColor}
          isFilled={isFilled}
          isDirectional={isDirectional}
        />
      </View>
    </Touchable>
  );
}
