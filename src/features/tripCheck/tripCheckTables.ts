export const TRIP_CHECK_TABLES = [] as const;
