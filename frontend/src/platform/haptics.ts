export type HapticKind = 'impact' | 'selection' | 'success' | 'error';

export interface Haptics {
  playHaptic(kind: HapticKind): void;
}
