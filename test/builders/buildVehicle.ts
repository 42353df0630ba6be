export function buildVehicle(overrides = {}) {
  const name = overrides.name ?? 'Truck';
  return {
    id: `vehicle-${name}`,
    name,
    type: 'towVehicle',
    meterType: 'distance',
    trackWidthCm: null,
    wheelbaseCm: null,
    isArchived: false,
    ...overrides,
  };
}

export function buildMeterReading(overrides = {}) {
  const value = overrides.value ?? 43_000;
  const date = overrides.date ?? '2027-05-01';
  return {
    id: `reading-${value}`,
    vehicleId: 'vehicle-Truck',
    kind: 'absolute',
    value,
    unit: 'mi',
    date,
    createdAt: `${date}T12:00:00.000Z`,
    ...overrides,
  };
}
