export const CHECKLISTS_TABLES = [] as const;
