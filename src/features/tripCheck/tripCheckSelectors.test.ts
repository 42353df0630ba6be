import { buildItem } from '../../../test/builders/buildItem';
import { buildSolarDataset } from '../../../test/builders/buildSolarSetup';
import { buildTrip } from '../../../test/builders/buildTrip';
import { createTripStore, getFindings, getSectionStatuses } from '../../../test/support/tripStore';
import { currentDateChanged } from '../../store/sessionSlice';
import { stepItemQuantity } from '../inventory/inventoryCommands';
import { getFindingKeys } from './finding';
import { dismissFindings, saveTrip } from './tripCheckCommands';
import { selectCurrentTrip, selectTripFindingCount, selectTripReport } from './tripCheckSelectors';
import { listReportEntries } from './tripReport';

test.each([
  ['low', { quantity: 0 }, ['restock']],
  ['expired', { expiry: '2027-05-13' }, ['restock']],
  ['expiring the day before the return', { expiry: '2027-05-23' }, ['expiry']],
  ['low and expiring', { quantity: 0, expiry: '2027-05-23' }, ['restock']],
  ['expiring on the return date', { expiry: '2027-05-24' }, []],
])('reports an item that is %s', async (_description, overrides, expectedTypes) => {
  const store = await createTripStore({ items: [buildItem(overrides)] });

  expect(getFindings(store).map((finding) => finding.type)).toEqual(expectedTypes);
});

test('each report entry has a unique list key', async () => {
  const store = await createTripStore(buildSolarDataset());

  const keys = listReportEntries(selectTripReport(store.getState())).map((entry) => entry.key);

  expect(new Set(keys).size).toBe(keys.length);
});

test('a section without data has the status noData', async () => {
  expect(getSectionStatuses(await createTripStore({}))).toEqual(['noData', 'noData', 'noData']);
});

test.each([
  ['2027-05-24', true],
  ['2027-05-25', false],
])('on %s the presence of a trip that returns on 2027-05-24 is %p', async (currentDate, expected) => {
  const store = await createTripStore({});

  store.dispatch(currentDateChanged(currentDate));

  expect(selectCurrentTrip(store.getState()) !== undefined).toBe(expected);
});

describe('dismissals', () => {
  const dismissedPowerDataset = {
    ...buildSolarDataset(),
    tripDismissals: [{ id: 'dismissal', findingKey: 'power' }],
  };

  test('an item that becomes low after the restock row was dismissed is reported alone', async () => {
    const store = await createTripStore({
      items: [buildItem({ name: 'Rice', quantity: 0 }), buildItem({ name: 'Tea', quantity: 1 })],
    });
    await store.dispatch(dismissFindings(getFindingKeys(getFindings(store)[0])));

    await store.dispatch(stepItemQuantity({ itemId: 'item-Tea', delta: -1 }));

    expect(getFindings(store)).toMatchObject([{ items: [{ name: 'Tea' }] }]);
  });

  test('an edit of the trip keeps them', async () => {
    const store = await createTripStore(dismissedPowerDataset);

    await store.dispatch(saveTrip(buildTrip({ nightCount: 5 })));

    expect(selectTripFindingCount(store.getState())).toBe(0);
  });

  test('a trip that follows an ended one has none', async () => {
    const store = await createTripStore(dismissedPowerDataset, { departureDate: '2027-04-01' });

    await store.dispatch(saveTrip(buildTrip()));

    expect(selectTripFindingCount(store.getState())).toBe(1);
  });
});
