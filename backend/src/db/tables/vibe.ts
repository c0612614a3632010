export type VibeTables = Record<never, never>;
