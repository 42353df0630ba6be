export const SOLAR_TABLES = [] as const;
