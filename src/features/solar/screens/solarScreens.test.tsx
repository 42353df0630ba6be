import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { buildSolarDataset, buildSolarInputs } from '../../../../test/builders/buildSolarSetup';
import { fillFields, openTab, pressButton, pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

const WINTER_PROFILE = { ...buildSolarInputs({ panelW: 300 }), id: 'profile-winter', name: 'Winter' };

async function openSolarRow(title, dataset = buildSolarDataset(), configure = undefined) {
  const { dependencies } = await renderApp(dataset, configure);
  await openTab('Solar');
  await pressButton(new RegExp(`^${title}`));
  return dependencies.databaseFile;
}

describe('inputs', () => {
  test('the result above the form follows each keystroke', async () => {
    await openSolarRow('Panels');

    await fillFields({ 'Panel watts': '125' });

    expect(await screen.findByText('6.0 days')).toBeOnTheScreen();
  });

  test('an invalid value shows its error and no result', async () => {
    await openSolarRow('Panels');

    await fillFields({ 'Peak sun hours': '25' });

    expect(await screen.findByText('Enter 24 or less')).toBeOnTheScreen();
    expect(screen.getByText('No result')).toBeOnTheScreen();
  });

  test('the valid prefix of an invalid value is not kept', async () => {
    const databaseFile = await openSolarRow('Battery');
    await fillFields({ 'Usable depth of discharge': '15' });
    await screen.findByText('1.0 days');

    await fillFields({ 'Usable depth of discharge': '150' });

    await waitFor(() =>
      expect(databaseFile.query('SELECT dod_pct FROM solar_draft')).toEqual([{ dod_pct: 50 }]),
    );
  });

  test.each([
    ['the field is focused again', () => fireEvent(screen.getByLabelText('Battery capacity'), 'focus')],
    ['the keyboard was hidden', () => act(() => DeviceEventEmitter.emit('keyboardDidHide'))],
  ])('an invalid value restores the result of the previous edit when %s', async (_trigger, startEdit) => {
    const databaseFile = await openSolarRow('Battery');
    await fillFields({ 'Battery capacity': '200' });
    await screen.findByText('6.7 days');
    await startEdit();
    await fillFields({ 'Battery capacity': '20' });
    await screen.findByText('0.7 days');

    await fillFields({ 'Battery capacity': '' });

    await waitFor(() =>
      expect(databaseFile.query('SELECT battery_ah FROM solar_draft')).toEqual([{ battery_ah: 200 }]),
    );
  });

  test('a battery preset sets the depth of discharge', async () => {
    await openSolarRow('Battery');

    await pressControl('radio', 'LiFePO4');

    expect(await screen.findByText('5.3 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Usable depth of discharge')).toHaveDisplayValue('80');
  });
});

describe('sun hours estimate', () => {
  async function applyPositionEstimate() {
    await openSolarRow('Panels');
    await pressButton('Estimate sun hours');
    await pressButton('My position');
    await pressButton(/^Use .* sun hours/);
    return screen.findByText('Estimate for 37.9° N on May 14, mixed sky.');
  }

  test('fills the field from the current position', async () => {
    await applyPositionEstimate();

    expect(screen.getByLabelText('Peak sun hours')).toHaveDisplayValue('5.8');
  });

  test('loses its label when the field is edited', async () => {
    await applyPositionEstimate();

    await fillFields({ 'Peak sun hours': '3' });

    await waitFor(() => expect(screen.queryByText(/^Estimate for/)).not.toBeOnTheScreen());
  });

  test('accepts a typed latitude when location is denied', async () => {
    await openSolarRow('Panels', buildSolarDataset(), ({ location }) => (location.outcome = 'denied'));
    await pressButton('Estimate sun hours');
    await pressButton('My position');
    await screen.findByText('Location permission is off');

    await fillFields({ Latitude: '-80' });

    expect(await screen.findByRole('button', { name: 'Use 0 sun hours' })).toBeOnTheScreen();
  });
});

describe('loads', () => {
  test('Save on the blank form after Save and add another returns to the list', async () => {
    await openSolarRow('Loads');
    await pressButton('Add load');
    await fillFields({ 'Device name': 'Radio', Watts: '5', 'Hours per day': '2' });
    await pressButton('Save and add another');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Edit Radio' })).toBeOnTheScreen();
  });

  test('switching a load off removes it from the result', async () => {
    await openSolarRow('Loads');

    await pressControl('switch', /^Fridge/);

    expect(await screen.findByText(/^No load ·/)).toBeOnTheScreen();
  });

  test('a preset previews its effect before it is saved', async () => {
    await openSolarRow('Loads');
    await pressButton('Add load');

    await pressButton('Choose a device');
    await pressControl('radio', /^12 V fridge, small/);

    expect(await screen.findByText(/860 Wh out/)).toBeOnTheScreen();
  });
});

describe('profiles', () => {
  const dataset = { ...buildSolarDataset(), solarProfiles: [WINTER_PROFILE] };

  test('"Save first" stores the unsaved inputs before it loads a profile', async () => {
    const databaseFile = await openSolarRow('Profiles', dataset);

    await pressButton(/^Winter/);
    await pressButton('Save first');
    await fillFields({ 'Profile name': 'Summer' });
    await pressButton('Save');

    expect(await screen.findByText('960 Wh')).toBeOnTheScreen();
    expect(databaseFile.query("SELECT panel_w FROM solar_profiles WHERE name = 'Summer'")).toEqual([
      { panel_w: 100 },
    ]);
  });

  test('saving under the name of another profile asks before it replaces that profile', async () => {
    await openSolarRow('Profiles', dataset);

    await pressButton('Save current setup');
    await fillFields({ 'Profile name': 'winter' });
    void pressButton('Save');

    expect(await screen.findByText('Replace Winter?')).toBeOnTheScreen();
  });
});

test('warns of a depletion under a Sustainable verdict', async () => {
  await renderApp(buildSolarDataset({ panelW: 400 }, { watts: 75, hoursPerDay: 12, schedule: 'night' }));

  await openTab('Solar');

  expect(await screen.findByText('The battery still runs out on night 1')).toBeOnTheScreen();
  expect(screen.getByText('The battery is small for this load.')).toBeOnTheScreen();
});
