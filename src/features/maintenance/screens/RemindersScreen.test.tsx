import { act, screen, waitFor } from '@testing-library/react-native';
import { buildTask } from '../../../../test/builders/buildTask';
import { openTab, pressButton, pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

const TASK_DATASET = { maintenanceTasks: [buildTask({ initialDoneAt: '2027-05-01' })] };
const ENABLED_DATASET = { ...TASK_DATASET, reminderSettings: [{ id: 'singleton', isEnabled: true }] };

const getScheduledIds = ({ schedule }) => schedule.map(({ id }) => id);

async function openMaintenance(dataset, configure) {
  const { dependencies } = await renderApp(dataset, configure);
  await openTab('Maintenance');
  return dependencies;
}

async function toggleReminders() {
  await pressButton('Reminders');
  await pressControl('switch', /^Remind me/);
}

test('reminders are scheduled only after the opt-in', async () => {
  const { notifications } = await openMaintenance(TASK_DATASET);
  expect(notifications.schedule).toEqual([]);

  await toggleReminders();

  await screen.findByText('Coming up');
  expect(getScheduledIds(notifications)).toEqual(['maintenance-2027-05-24', 'maintenance-2027-05-31']);
});

test('reminders are rescheduled after a completion', async () => {
  const { notifications } = await openMaintenance(ENABLED_DATASET);

  await pressButton('Mark Oil change done');
  await pressButton('Mark done');

  await waitFor(() =>
    expect(getScheduledIds(notifications)).toEqual(['maintenance-2027-06-06', 'maintenance-2027-06-13']),
  );
});

test('reminders are canceled by the opt-out', async () => {
  const { notifications } = await openMaintenance(ENABLED_DATASET);
  await waitFor(() => expect(notifications.schedule).toHaveLength(2));

  await toggleReminders();

  await waitFor(() => expect(notifications.schedule).toEqual([]));
});

test('reminders remain canceled when a permission check resolves after the opt-out', async () => {
  let resolvePermission;
  const permission = new Promise((resolve) => (resolvePermission = resolve));
  const { notifications } = await openMaintenance(ENABLED_DATASET, (dependencies) => {
    dependencies.notifications.hasPermission = () => permission;
  });
  await toggleReminders();
  await screen.findByText('Hear about it in time');

  await act(async () => resolvePermission(true));

  expect(notifications.schedule).toEqual([]);
});

test('reminders start when a refused permission is granted in the system settings', async () => {
  const { notifications, appLifecycle } = await openMaintenance(TASK_DATASET, (dependencies) => {
    dependencies.notifications.isPermitted = false;
  });
  await toggleReminders();
  await screen.findByText('Notifications are blocked');

  await act(() => appLifecycle.setIsInForeground(false));
  notifications.isPermitted = true;
  await act(() => appLifecycle.setIsInForeground(true));

  await screen.findByText('Coming up');
  expect(notifications.schedule).toHaveLength(2);
});
