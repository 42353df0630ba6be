export const TRIP_CHECK_STATEMENTS: string[] = [];
