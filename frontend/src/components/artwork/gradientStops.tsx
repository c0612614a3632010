import type { ReactElement } from 'react';
import { Stop } from 'react-native-svg';

/** Evenly spaced stops. A function rather than a component, because a gradient reads its children's props. */
export function renderGradientStops(colors: readonly string[]): ReactElement[] {
  return colors.map((color, index) => (
    <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
  ));
}
