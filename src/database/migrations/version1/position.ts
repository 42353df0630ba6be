export const POSITION_STATEMENTS: string[] = [
  `CREATE TABLE last_fix (
    id TEXT PRIMARY KEY CHECK (id = 'singleton'),
    latitude REAL NOT NULL CHECK (latitude BETWEEN -90 AND 90),
    longitude REAL NOT NULL CHECK (longitude BETWEEN -180 AND 180),
    accuracy REAL NOT NULL,
    timestamp REAL NOT NULL
  ) STRICT`,
];
