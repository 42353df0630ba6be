export const SOLAR_STATEMENTS: string[] = [];
