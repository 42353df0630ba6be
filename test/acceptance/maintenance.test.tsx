import { screen } from '@testing-library/react-native';
import { buildTask } from '../builders/buildTask';
import { openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

// The current date is 2027-05-14.
const OIL_CHANGE = buildTask({ name: 'Oil change', intervalDays: 30, initialDoneAt: '2027-04-04' });

test('check 4: a 30-day task last done 40 days ago is 10 days overdue', async () => {
  await renderApp({ maintenanceTasks: [OIL_CHANGE] });

  await openTab('Maintenance');

  expect(await screen.findByRole('checkbox', { name: '1 Overdue' })).toBeOnTheScreen();
  expect(screen.getByText('10 days overdue')).toBeOnTheScreen();
});

test('check 5: Mark done puts the task on track with one history entry', async () => {
  await renderApp({ maintenanceTasks: [OIL_CHANGE] });
  await openTab('Maintenance');
  await pressButton(/^Oil change/);

  await pressButton('Mark done');
  await screen.findByText('Next due Jun 13');
  await pressButton('Mark done');

  expect(await screen.findByText('1 record')).toBeOnTheScreen();
  expect(screen.getByText('On Track')).toBeOnTheScreen();
  expect(screen.getByText('30 days left')).toBeOnTheScreen();
  expect(screen.getByText('Jun 13, 2027')).toBeOnTheScreen();
});

test('check 6: a task due in 5 days is Due Soon with a 7-day window', async () => {
  await renderApp({ maintenanceTasks: [buildTask({ intervalDays: 30, initialDoneAt: '2027-04-19' })] });

  await openTab('Maintenance');

  expect(await screen.findByRole('checkbox', { name: '1 Due Soon' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Due Soon' })).toBeOnTheScreen();
  expect(screen.getByText('5 days left')).toBeOnTheScreen();
});
