export function buildTask(overrides = {}) {
  const name = overrides.name ?? 'Oil change';
  return {
    id: `task-${name}`,
    name,
    vehicleId: null,
    intervalDays: 30,
    meterInterval: null,
    meterIntervalUnit: 'mi',
    initialDoneAt: null,
    initialOdometer: null,
    initialOdometerUnit: 'mi',
    initialOdometerEnteredAt: null,
    notes: null,
    createdAt: '2027-01-01T12:00:00.000Z',
    ...overrides,
  };
}

export function buildServiceRecord(overrides = {}) {
  const doneAt = overrides.doneAt ?? '2027-05-01';
  return {
    id: `record-${doneAt}`,
    taskId: 'task-Oil change',
    doneAt,
    odometer: null,
    odometerUnit: 'mi',
    cost: null,
    note: null,
    createdAt: `${doneAt}T12:00:00.000Z`,
    ...overrides,
  };
}

export function buildTaskSpare(overrides = {}) {
  const taskId = overrides.taskId ?? 'task-Oil change';
  const itemId = overrides.itemId ?? 'item-Oil filter';
  return { id: `spare-${taskId}-${itemId}`, taskId, itemId, quantity: 1, ...overrides };
}
