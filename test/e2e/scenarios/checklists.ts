export const CHECKLISTS_SCENARIOS = [];
