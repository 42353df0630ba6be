export const TRIP_CHECK_SCENARIOS = [];
