import { screen } from '@testing-library/react-native';
import { openCampLog } from '../../../../test/support/campLog';
import { fillFields, pressButton } from '../../../../test/support/interactions';

test('a pair pasted into Latitude fills both fields', async () => {
  await openCampLog();
  await pressButton('Enter coordinates');
  await fillFields({ Latitude: '38.57, -109.55' });
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('38.57');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-109.55');
});

test('a shortened link is refused with its cause', async () => {
  await openCampLog();
  await pressButton('Enter coordinates');
  await pressButton('Paste a location');
  await fillFields({ 'Coordinates or map link': 'https://maps.app.goo.gl/a1B2c3' });
  await pressButton('Use these coordinates');
  expect(await screen.findByText(/^A shortened link needs a connection/)).toBeOnTheScreen();
});
