import { US_LOCALE } from '../../../dev/fakes/locales';
import { buildServiceRecord, buildTask } from '../../../test/builders/buildTask';
import { buildVehicle } from '../../../test/builders/buildVehicle';
import { createFormatter } from '../../lib/formatter';
import { createHistoryCsv } from './serviceHistory';
import { createHistoryHtml } from './serviceHistoryPage';

const formatter = createFormatter(US_LOCALE, '2027-05-14');

function buildHistory({ taskName = 'Oil change', vehicleName = 'Truck', note = null } = {}) {
  const task = buildTask({ name: taskName });
  return {
    vehicle: buildVehicle({ name: vehicleName }),
    entries: [
      { task, record: buildServiceRecord({ doneAt: '2027-05-01', odometer: 48_001, cost: 0.1, note }) },
      {
        task,
        record: buildServiceRecord({ doneAt: '2026-11-01', odometer: 69_202, odometerUnit: 'km', cost: 0.2 }),
      },
    ],
    distanceUnit: 'mi',
    currentDate: '2027-05-14',
  };
}

function getPageText(history) {
  return createHistoryHtml(history, formatter).text.replace(/(\s*<[^>]+>)+/g, ' ');
}

test('the CSV lists each record in the display unit, then the total', () => {
  expect(createHistoryCsv(buildHistory()).text.trim().split('\r\n')).toEqual([
    'Date,Task,Odometer,Unit,Cost,Note',
    '2027-05-01,Oil change,48001,mi,0.1,',
    '2026-11-01,Oil change,43000,mi,0.2,',
    'Total,,,,0.3,',
  ]);
});

test('the CSV total is blank when no record has a cost', () => {
  const entries = [{ task: buildTask(), record: buildServiceRecord({ cost: null }) }];

  expect(createHistoryCsv({ ...buildHistory(), entries }).text).toContain('Total,,,,,');
});

test('a task named like a formula stays text in the CSV', () => {
  expect(createHistoryCsv(buildHistory({ taskName: '=1+1' })).text).toContain(`2027-05-01,"'=1+1",`);
});

test.each([
  ['Services', '2'],
  ['First service', 'Nov 1, 2026'],
  ['Last service', 'May 1, 2027'],
  ['Last reading', '48,001\u00A0mi'],
  ['Total cost', '$0.30'],
])('the page summary shows %s as %s', (label, expectedValue) => {
  expect(createHistoryHtml(buildHistory(), formatter).text).toContain(
    `<dt>${label}</dt><dd>${expectedValue}</dd>`,
  );
});

test('the page totals the records of each task', () => {
  expect(getPageText(buildHistory())).toContain('Oil change 2 May 1, 2027 $0.30');
});

test('the page shows no amount when no record has a cost', () => {
  const entries = [{ task: buildTask(), record: buildServiceRecord({ cost: null }) }];

  expect(getPageText({ ...buildHistory(), entries })).not.toContain('$');
});

test.each(['taskName', 'vehicleName', 'note'])('markup in %s stays text in the page', (fieldName) => {
  const { text } = createHistoryHtml(buildHistory({ [fieldName]: '<b>x</b>' }), formatter);

  expect(text).toContain('&lt;b&gt;x&lt;/b&gt;');
  expect(text).not.toContain('<b>');
});

test.each([
  ['../Zoë’s F-150', 'zoe-s-f-150-service-history-2027-05-14.csv'],
  ['???', 'service-history-2027-05-14.csv'],
])('the vehicle name "%s" gives the file name %s', (vehicleName, expectedFileName) => {
  expect(createHistoryCsv(buildHistory({ vehicleName })).fileName).toBe(expectedFileName);
});
