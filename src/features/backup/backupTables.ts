export const BACKUP_TABLES = [] as const;
