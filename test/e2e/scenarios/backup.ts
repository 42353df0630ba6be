export const BACKUP_SCENARIOS = [];
