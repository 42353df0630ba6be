/** Stands in for the geolocation library, PermissionsAndroid and the location status module. */
export function createFakeLocationLibraries(initialStatus = {}) {
  const watches = new Map();
  let nextWatchId = 1;

  const fake = {
    status: { isEnabled: true, permission: 'precise', ...initialStatus },
    /** The permission that results from a prompt. */
    promptResult: 'precise',
    countWatches: () => watches.size,
    emitPosition({ accuracy = 5, latitude = 37.9, ageMs = 0 } = {}) {
      const position = { coords: { latitude, longitude: -111.4, accuracy }, timestamp: Date.now() - ageMs };
      watches.forEach((watch) => watch.onPosition(position));
    },
    emitError: (code) => watches.forEach((watch) => watch.onError({ code })),

    statusModule: { getStatus: async () => ({ ...fake.status }) },
    permissionsAndroid: {
      requestMultiple: jest.fn(async () => {
        fake.status.permission = fake.promptResult;
      }),
    },
    geolocation: {
      setRNConfiguration: jest.fn(),
      requestAuthorization: jest.fn((onGranted, onDenied) => {
        fake.status.permission = fake.promptResult;
        (fake.promptResult === 'denied' ? onDenied : onGranted)();
      }),
      watchPosition: jest.fn((onPosition, onError) => {
        watches.set(nextWatchId, { onPosition, onError });
        return nextWatchId++;
      }),
      clearWatch: (watchId) => watches.delete(watchId),
    },
  };
  return fake;
}
