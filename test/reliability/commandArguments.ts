import { BACKUP_RECORDS } from './dataset';

const createNothing = () => undefined;
const createIdOf = (tableKey) => (random) => random.pickId(tableKey);
const createValuesOf = (tableKey) => (random) => random.createValues(tableKey);
const createName = (random) => random.createValues('checklists').name;
const createRevision = (random) => random.pickValue([0, 1, 2]);
const createItemQuantity = (random) => ({
  itemId: random.pickId('items'),
  quantity: random.pickValue([0.5, 1, 1_000_000]),
});
const createVisitValues = (random) => random.createValues('visits', 'campsiteId', 'confirmedDate');
const createMeterValue = (random) => random.createValues('meterReadings', 'vehicleId', 'kind', 'date');
const createTask = (random) => ({
  values: random.createValues('maintenanceTasks'),
  spares: [createItemQuantity(random)],
});
const createImportOf = (tableKey) => (random) => ({
  records: [random.createValues(tableKey), random.createValues(tableKey)],
  onProgress: createNothing,
});

/** By module under src/ and by export: a function that creates the command's argument from a random source. */
export const ARGUMENT_FACTORIES = {
  'store/position': { requestPosition: createNothing, refreshPosition: createNothing },
  'features/settings/settingsCommands': { updateSettings: createValuesOf('settings') },
  'features/backup/backupCommands': {
    recordExport: createRevision,
    recordDailySnapshot: createRevision,
    dismissExportReminder: createNothing,
  },
  'features/backup/restoreCommands': { replaceAllData: () => BACKUP_RECORDS },
  'features/fileImport/fileImportCommands': {
    importCampsites: createImportOf('campsites'),
    importItems: createImportOf('items'),
  },
  'features/inventory/inventoryCommands': {
    addItems: (random) => [random.createValues('items'), random.createValues('items')],
    updateItem: (random) => ({ itemId: random.pickId('items'), changes: random.createValues('items') }),
    deleteItem: createIdOf('items'),
    stepItemQuantity: (random) => ({ itemId: random.pickId('items'), delta: random.pickValue([1, -1]) }),
    moveItemsToBin: (random) => ({ itemIds: [random.pickId('items')], binId: createName(random) }),
  },
  'features/restock/restockCommands': {
    recordPurchase: createItemQuantity,
    undoPurchase: (random) => ({
      itemId: random.pickId('items'),
      quantityDelta: random.pickValue([-2, 1, 1_000_000]),
      previousExpiry: random.createValues('items').expiry,
    }),
  },
  'features/vehicles/vehiclesCommands': {
    addVehicle: (random) => ({ values: random.createValues('vehicles'), reading: createMeterValue(random) }),
    updateVehicle: (random) => ({
      vehicleId: random.pickId('vehicles'),
      changes: random.createValues('vehicles'),
    }),
    deleteVehicle: createIdOf('vehicles'),
    addMeterReading: (random) => random.createValues('meterReadings', 'date'),
    correctMeterReading: (random) => ({
      readingId: random.pickId('meterReadings'),
      meterValue: createMeterValue(random),
    }),
    deleteMeterReading: createIdOf('meterReadings'),
  },
  'features/maintenance/maintenanceCommands': {
    addTasks: (random) => [createTask(random), createTask(random)],
    updateTask: (random) => ({ taskId: random.pickId('maintenanceTasks'), ...createTask(random) }),
    deleteTask: createIdOf('maintenanceTasks'),
    completeTask: (random) => ({
      taskId: random.pickId('maintenanceTasks'),
      values: random.createValues('serviceRecords', 'taskId'),
    }),
    undoCompletion: (random) => ({
      recordId: random.pickId('serviceRecords'),
      deductions: [createItemQuantity(random)],
    }),
    updateRecord: (random) => ({
      recordId: random.pickId('serviceRecords'),
      values: random.createValues('serviceRecords', 'taskId'),
    }),
    deleteRecord: createIdOf('serviceRecords'),
    setRemindersEnabled: (random) => random.pickValue([true, false]),
  },
  'features/campsites/campsitesCommands': {
    addCampsite: (random) => ({
      values: random.createValues('campsites'),
      firstVisit: createVisitValues(random),
    }),
    updateCampsite: (random) => ({
      campsiteId: random.pickId('campsites'),
      changes: random.createValues('campsites'),
    }),
    deleteCampsite: createIdOf('campsites'),
    addVisit: (random) => ({ campsiteId: random.pickId('campsites'), values: createVisitValues(random) }),
    updateVisit: (random) => ({ visitId: random.pickId('visits'), changes: createVisitValues(random) }),
    startVisit: createIdOf('campsites'),
    deleteVisit: createIdOf('visits'),
  },
  'features/solar/solarCommands': {
    updateSolarInputs: (random) => random.createValues('solarDraft', 'profileId'),
    addLoad: createValuesOf('draftLoads'),
    updateLoad: (random) => ({
      loadId: random.pickId('draftLoads'),
      changes: random.createValues('draftLoads'),
    }),
    deleteLoad: createIdOf('draftLoads'),
    saveProfile: (random) => ({
      name: createName(random),
      replacedProfileId: random.pickValue([undefined, random.pickId('solarProfiles')]),
    }),
    loadProfile: createIdOf('solarProfiles'),
    renameProfile: (random) => ({ profileId: random.pickId('solarProfiles'), name: createName(random) }),
    deleteProfile: createIdOf('solarProfiles'),
  },
  'features/tripCheck/tripCheckCommands': {
    saveTrip: createValuesOf('trip'),
    deleteTrip: createNothing,
    dismissFindings: (random) => [random.createValues('tripDismissals').findingKey],
    undoDismissals: (random) => [random.pickId('tripDismissals')],
    clearDismissals: createNothing,
  },
  'features/level/levelCommands': {
    saveCalibration: (random) => ({ pitch: random.pickValue([-45, 0.3]), roll: random.pickValue([0, 45]) }),
    resetCalibration: createNothing,
    saveHitchPosition: (random) => random.createValues('hitchPosition').rawPitch,
    updateLevelSettings: createValuesOf('levelSettings'),
  },
  'features/checklists/checklistEditCommands': {
    addChecklist: (random) => ({ name: createName(random), labels: [createName(random)] }),
    renameChecklist: (random) => ({ checklistId: random.pickId('checklists'), name: createName(random) }),
    deleteChecklist: createIdOf('checklists'),
    addChecklistItems: (random) => ({
      checklistId: random.pickId('checklists'),
      labels: [createName(random)],
    }),
    renameChecklistItem: (random) => ({ itemId: random.pickId('checklistItems'), label: createName(random) }),
    moveChecklistItem: (random) => ({
      itemId: random.pickId('checklistItems'),
      targetIndex: random.pickValue([0, 1, 2]),
    }),
    deleteChecklistItem: createIdOf('checklistItems'),
  },
  'features/checklists/checklistRunCommands': {
    setItemChecked: (random) => ({
      itemId: random.pickId('checklistItems'),
      checked: random.pickValue([true, true, false]),
    }),
    finishChecklist: createIdOf('checklists'),
    undoCompletion: (random) => ({
      run: random.pickRow('checklistRuns'),
      previouslyCheckedItems: [random.pickRow('checklistItems')],
    }),
    resetChecklist: createIdOf('checklists'),
    undoReset: (random) => [random.pickRow('checklistItems'), random.pickRow('checklistItems')],
  },
};
