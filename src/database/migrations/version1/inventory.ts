export const INVENTORY_STATEMENTS: string[] = [
  `CREATE TABLE items (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    category TEXT NOT NULL CHECK (category IN ('Food', 'Tools', 'Spares', 'Medical', 'Other')),
    quantity REAL NOT NULL CHECK (quantity >= 0),
    unit TEXT NOT NULL,
    low_threshold REAL NOT NULL CHECK (low_threshold >= 0),
    restock_quantity REAL CHECK (restock_quantity > 0),
    bin_id TEXT,
    expiry TEXT CHECK (expiry IS date(expiry)),
    notes TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT`,
];
