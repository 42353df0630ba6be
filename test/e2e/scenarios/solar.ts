export const SOLAR_SCENARIOS = [];
