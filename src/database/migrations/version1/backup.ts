export const BACKUP_STATEMENTS: string[] = [];
