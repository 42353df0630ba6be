export const CAMPSITES_STATEMENTS: string[] = [];
