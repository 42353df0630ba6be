export const VEHICLES_SCENARIOS = [];
