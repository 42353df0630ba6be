export const INSTRUMENTS_SCENARIOS = [];
