// Reanimated settles each animation at once while the phone's Reduce Motion setting is on.
export const FIRM_SPRING = { damping: 18, stiffness: 260, mass: 0.8 };
export const FADE_DURATION_MS = 200;
export const SHEET_DURATION_MS = 300;
export const PULSE_HALF_PERIOD_MS = 1100;
export const SUN_PULSE_GROWTH = 0.1;
