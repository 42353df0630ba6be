/** The default `campsiteId` is the id of `buildCampsite()`. */
export function buildVisit(overrides = {}) {
  const { campsiteId = 'campsite-Calf Creek', date = '2027-01-01' } = overrides;
  return {
    id: `visit-${campsiteId}-${date}`,
    campsiteId,
    date,
    nights: null,
    isOpen: false,
    confirmedDate: null,
    campsiteNumber: null,
    cost: null,
    rating: null,
    notes: null,
    ...overrides,
  };
}
