import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticKind, Haptics } from '../haptics';

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const nativeHaptics: Haptics = {
  playHaptic(kind) {
    // A phone without a vibration motor is not a fault to report.
    HAPTIC_EFFECTS[kind]().catch(() => undefined);
  },
};
