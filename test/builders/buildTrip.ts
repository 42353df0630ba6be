/** From 2027-05-20 to 2027-05-24. */
export function buildTrip(overrides = {}) {
  return {
    id: 'singleton',
    departureDate: '2027-05-20',
    nightCount: 4,
    distance: null,
    distanceUnit: 'mi',
    campsiteId: null,
    hasShorePower: false,
    ...overrides,
  };
}
