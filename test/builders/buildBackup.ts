const TIMESTAMP = '2027-01-01T12:00:00.000Z';

/** The JSON value of a backup with one record of each required entity, and only the required fields. */
export function buildBackup(overrides = {}) {
  return {
    schemaVersion: 1,
    exportedAt: '2027-05-01T12:00:00.000Z',
    items: [
      {
        id: 'i1',
        name: 'Lentils',
        category: 'Food',
        quantity: 3,
        unit: 'lb',
        lowThreshold: 1,
        createdAt: TIMESTAMP,
        updatedAt: TIMESTAMP,
      },
    ],
    maintenanceTasks: [
      { id: 't1', name: 'Oil change', intervalDays: 180, lastDoneAt: '2027-03-01', createdAt: TIMESTAMP },
    ],
    serviceRecords: [{ id: 'r1', taskId: 't1', doneAt: '2027-02-01', odometer: 48210 }],
    campsites: [
      {
        id: 'c1',
        name: 'Calf Creek',
        lat: 37.79,
        lon: -111.41,
        water: true,
        electricity: false,
        dumpStation: false,
        cellSignal: false,
        createdAt: TIMESTAMP,
      },
    ],
    visits: [{ id: 'v1', campsiteId: 'c1', date: '2027-04-02' }],
    solarProfiles: [
      {
        id: 'p1',
        name: 'Roof',
        batteryAh: 100,
        voltage: 12,
        dodPct: 50,
        panelW: 100,
        sunHours: 4,
        efficiencyPct: 80,
      },
    ],
    loads: [{ id: 'l1', profileId: 'p1', name: 'Fridge', watts: 50, hoursPerDay: 10 }],
    checklistItems: [{ id: 'k1', label: 'Awning in', sortOrder: 0, checked: true }],
    checklistRuns: [{ id: 'n1', completedAt: TIMESTAMP }],
    levelCalibration: { pitchOffset: 1.5, rollOffset: -0.5 },
    settings: { dueSoonDays: 14, distanceUnit: 'km', nightModeDefault: false },
    ...overrides,
  };
}
