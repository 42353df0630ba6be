import { act, screen } from '@testing-library/react-native';
import { buildCampsite } from '../../../../test/builders/buildCampsite';
import { buildTask } from '../../../../test/builders/buildTask';
import { buildVisit } from '../../../../test/builders/buildVisit';
import { fillFields, openTab, pressButton, pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

async function openChecklist(dataset) {
  const context = await renderApp(dataset);
  await openTab('Tools');
  await pressButton(/^Departure checklist/);
  return context;
}

async function checkItems(...labels) {
  for (const label of labels) await pressControl('checkbox', label);
}

test('offers Finish when a delete leaves every item checked', async () => {
  await openChecklist();
  await checkItems('Gas off', 'Jacks up');
  await pressButton('Edit list');
  await pressButton('Edit Hitch secure');
  await pressButton('Delete step');
  await pressButton('Delete');
  await pressButton('Back');

  await pressButton('Finish');

  expect(await screen.findByText('Ready for departure')).toBeOnTheScreen();
});

test('a repeated press of the final item during its write leaves no check for the next run', async () => {
  const { dependencies } = await openChecklist();
  await checkItems('Gas off', 'Jacks up');
  const finalItem = screen.getByRole('checkbox', { name: 'Hitch secure' });

  // fireEvent would wait for the first write before the second press.
  await act(async () => {
    finalItem.props.onClick();
    finalItem.props.onClick();
  });

  await screen.findByText('Ready for departure');
  expect(dependencies.databaseFile.query('SELECT id FROM checklist_items WHERE checked')).toEqual([]);
});

test('shows the time of the last run after the screen was left', async () => {
  await openChecklist();
  await checkItems('Gas off', 'Jacks up', 'Hitch secure');

  await pressButton('Back');
  await pressButton(/^Departure checklist/);

  expect(screen.getByText(/^Last done May 14, 12:00\sPM$/)).toBeOnTheScreen();
});

test('shows the age of checks that are older than 12 hours', async () => {
  const { dependencies } = await openChecklist();
  await checkItems('Gas off');
  await pressButton('Back');

  dependencies.clock.setNow('2027-05-15T01:00:00');
  await pressButton(/^Departure checklist/);

  expect(screen.getByText('Ticked 13 h ago')).toBeOnTheScreen();
});

test('Undo of a reset restores the checks', async () => {
  await openChecklist();
  await checkItems('Gas off');

  await pressButton('Reset');
  await pressButton('Undo');

  expect(screen.getByRole('checkbox', { name: 'Gas off' })).toBeChecked();
});

test('the arrow buttons reorder the items', async () => {
  await openChecklist();
  await pressButton('Edit list');

  await pressButton('Move Jacks up up');
  await pressButton('Back');

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Jacks up');
});

test('rejects a duplicate label', async () => {
  await openChecklist();
  await pressButton('Edit list');

  await pressButton('Add step');
  await fillFields({ Step: 'gas off' });
  await pressButton('Save');

  expect(await screen.findByText('This step is already on the list')).toBeOnTheScreen();
});

test('a template creates a named list and selects it', async () => {
  await openChecklist();
  await pressButton('Lists and templates');

  await pressButton(/^Winterizing/);
  await pressButton('Add list');

  expect(await screen.findByRole('checkbox', { name: 'Fridge door ajar' })).toBeOnTheScreen();
});

test('deleting a list returns to the Departure list', async () => {
  await openChecklist();
  await pressButton('Lists and templates');
  await pressButton(/^Winterizing/);
  await pressButton('Add list');
  await pressButton('Edit list');

  await pressButton('Delete list');
  await pressButton('Delete');

  expect(await screen.findByRole('checkbox', { name: 'Gas off' })).toBeOnTheScreen();
});

test('the Departure list shows an overdue task', async () => {
  await openChecklist({
    maintenanceTasks: [buildTask({ name: 'Lug nuts', intervalDays: 1, initialDoneAt: '2027-05-01' })],
  });

  expect(screen.getByRole('button', { name: /^Lug nuts\s*Service is overdue/ })).toBeOnTheScreen();
});

test('a completed departure offers to end the open visit', async () => {
  const campsite = buildCampsite({ name: 'Calf Creek' });
  await openChecklist({
    campsites: [campsite],
    visits: [buildVisit({ campsiteId: campsite.id, date: '2027-05-12', isOpen: true, nights: null })],
  });

  await checkItems('Gas off', 'Jacks up', 'Hitch secure');

  expect(await screen.findByRole('button', { name: 'End stay at Calf Creek' })).toBeOnTheScreen();
});
