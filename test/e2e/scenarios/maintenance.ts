export const MAINTENANCE_SCENARIOS = [];
