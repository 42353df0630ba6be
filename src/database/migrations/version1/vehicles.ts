export const VEHICLES_STATEMENTS: string[] = [];
