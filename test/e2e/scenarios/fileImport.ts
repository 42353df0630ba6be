export const FILE_IMPORT_SCENARIOS = [];
