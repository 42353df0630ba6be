export function buildCampsite(overrides = {}) {
  const name = overrides.name ?? 'Calf Creek';
  return {
    id: `campsite-${name}`,
    name,
    lat: 37.7936,
    lon: -111.4146,
    accuracyM: null,
    rating: null,
    water: false,
    electricity: false,
    dumpStation: false,
    cellSignal: false,
    visitLimitNights: null,
    notes: null,
    createdAt: '2027-01-01T12:00:00.000Z',
    ...overrides,
  };
}
