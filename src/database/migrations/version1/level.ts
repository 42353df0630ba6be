export const LEVEL_STATEMENTS: string[] = [];
