export const CAMPSITES_TABLES = [] as const;
