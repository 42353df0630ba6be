export function buildItem(overrides = {}) {
  const name = overrides.name ?? 'Rice';
  return {
    id: `item-${name}`,
    name,
    category: 'Food',
    quantity: 2,
    unit: '',
    lowThreshold: 0,
    restockQuantity: null,
    binId: null,
    expiry: null,
    notes: null,
    createdAt: '2027-01-01T12:00:00.000Z',
    updatedAt: '2027-01-01T12:00:00.000Z',
    ...overrides,
  };
}
