export const MAINTENANCE_TABLES = [] as const;
