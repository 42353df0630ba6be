export const CHECKLISTS_STATEMENTS: string[] = [];
