export const CAMPSITES_SCENARIOS = [];
