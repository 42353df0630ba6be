export const MAINTENANCE_STATEMENTS: string[] = [];
