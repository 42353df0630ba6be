export const VEHICLES_TABLES = [] as const;
