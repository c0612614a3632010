export type StudioTables = Record<never, never>;
