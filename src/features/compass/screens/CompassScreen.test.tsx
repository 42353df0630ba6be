import { act, screen } from '@testing-library/react-native';
import { buildCampsite } from '../../../../test/builders/buildCampsite';
import { pressButton, pressControl } from '../../../../test/support/interactions';
import { listRenderedTexts, renderTool } from '../../../../test/support/renderTool';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderWithTarget() {
  const tool = await renderTool('Compass', { campsites: [buildCampsite({ name: 'Calf Creek' })] });
  await pressButton(/^Point me to a site/);
  await pressControl('radio', /^Calf Creek/);
  await screen.findByText(/away at/);
  return tool;
}

test('shows magnetic north without a position, and does not ask for one', async () => {
  const { emitOrientation, location } = await renderTool('Compass');

  await emitOrientation({ heading: 302 });

  expect(screen.getByText('302° NW')).toBeOnTheScreen();
  expect(screen.getByText('Magnetic north')).toBeOnTheScreen();
  expect(location.hasPrompted).toBe(false);
});

test('shows true north after "Use my position"', async () => {
  const { emitOrientation } = await renderTool('Compass');

  await pressButton(/^Use my position/);
  await screen.findByText('True north · declination 10° E');
  await emitOrientation({ heading: 302 });

  expect(screen.getByText('312° NW')).toBeOnTheScreen();
});

test.each([
  [37.9, /^6\d° ENE$/],
  [80, 'Midnight sun'],
  [-80, 'Polar night'],
])('at latitude %d in May the sun cards say %s', async (latitude, expected) => {
  await renderTool('Compass', {}, ({ location }) => location.moveTo(latitude, -111.42));

  await pressButton(/^Use my position/);

  expect(await screen.findAllByText(expected)).not.toHaveLength(0);
});

test('explains a denied permission', async () => {
  await renderTool('Compass', {}, ({ location }) => (location.outcome = 'denied'));

  await pressButton(/^Use my position/);

  expect(await screen.findByText('Location permission is off')).toBeOnTheScreen();
});

test('filters across north without passing through south', async () => {
  const { emitOrientation } = await renderTool('Compass');
  await emitOrientation({ heading: 355 });

  await emitOrientation({ heading: 5 }, 120);

  expect(screen.getByText(/^(35\d|\d)° N$/)).toBeOnTheScreen();
});

test('shows the calibration hint while the accuracy is low', async () => {
  const { emitOrientation } = await renderTool('Compass');

  await emitOrientation({ heading: 90, magnetometer: { accuracy: 'low' } });

  expect(screen.getByText('The compass needs calibrating')).toBeOnTheScreen();
});

test('shows no heading for the zero field of an uncalibrated iPhone', async () => {
  const { emitOrientation } = await renderTool('Compass');

  await emitOrientation({ magnetometer: { x: 0, y: 0, z: 0, accuracy: 'unreliable' } });

  expect(screen.getByText('No reading')).toBeOnTheScreen();
  expect(screen.queryByText(/°/)).toBeNull();
});

test('says "No reading" when samples stop', async () => {
  const { emitOrientation } = await renderTool('Compass');
  await emitOrientation({ heading: 90 });

  await act(() => jest.advanceTimersByTime(1500));

  expect(screen.getByText('No reading')).toBeOnTheScreen();
});

test('says "Compass not supported" without a magnetometer', async () => {
  await renderTool('Compass', {}, ({ motion }) => (motion.isAvailable = false));

  expect(screen.getByText('Compass not supported')).toBeOnTheScreen();
});

test('a change of heading renders only the heading readout', async () => {
  const { emitOrientation } = await renderWithTarget();
  await emitOrientation({ heading: 10 });

  const renderedTexts = await listRenderedTexts(() => emitOrientation({ heading: 80 }));

  expect(renderedTexts).toEqual(['90° E', 'True north · declination 10° E']);
});

test('points to a campsite with an arrow, its distance and its bearing', async () => {
  const { emitOrientation } = await renderWithTarget();

  await emitOrientation({ heading: 0 });

  expect(screen.getByRole('img', { name: 'Arrow to the site' })).toBeOnTheScreen();
  expect(screen.getByText('7.4 mi away at 178° S')).toBeOnTheScreen();
});

test('updates the distance as the position changes', async () => {
  const { location } = await renderWithTarget();

  await act(() => location.moveTo(37.7936, -111.4046));

  expect(screen.getByText('0.5 mi away at 270° W')).toBeOnTheScreen();
});

test('shows no arrow within the error of the GPS', async () => {
  const { emitOrientation, location } = await renderWithTarget();
  await emitOrientation({ heading: 0 });

  await act(() => location.moveTo(37.79365, -111.4146));

  expect(screen.getByText(/too close to point$/)).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: 'Arrow to the site' })).toBeNull();
});

test('releases the sensors, the GPS and keep-awake in the background', async () => {
  const { motion, location, display, setIsInForeground } = await renderWithTarget();
  const countListeners = () => [
    motion.accelerometer.countListeners(),
    motion.magnetometer.countListeners(),
    location.countWatchers(),
  ];
  expect(countListeners()).toEqual([1, 1, 1]);

  await setIsInForeground(false);

  expect(countListeners()).toEqual([0, 0, 0]);
  expect(display.setKeepAwake.mock.calls).toEqual([[true], [false]]);
});
