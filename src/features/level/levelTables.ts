export const LEVEL_TABLES = [] as const;
