import { act, screen } from '@testing-library/react-native';
import { buildVehicle } from '../../../../test/builders/buildVehicle';
import { fillFields, openTab, pressButton, pressControl } from '../../../../test/support/interactions';
import { listRenderedTexts, renderTool } from '../../../../test/support/renderTool';

/** A 78 in track and 240 in from the axle to the coupler. */
const TRAILER = buildVehicle({
  name: 'Trailer',
  type: 'travelTrailer',
  trackWidthCm: 198.12,
  wheelbaseCm: 609.6,
});
const WITH_TRAILER = { vehicles: [TRAILER] };
const WITH_SOUND = {
  levelSettings: [{ id: 'singleton', vehicleId: null, blockHeightCm: 2.54, isSoundEnabled: true }],
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTime(durationMs));
}

test('says to raise the left 2 in at 1.5° of roll on a 78 in track', async () => {
  const { emitOrientation } = await renderTool('Level', WITH_TRAILER);

  await emitOrientation({ roll: 1.5 });

  expect(screen.getByText('Raise left 2 in')).toBeOnTheScreen();
  expect(screen.getByText('2 blocks high')).toBeOnTheScreen();
});

test('shows the angles and prompts for dimensions when there is no vehicle', async () => {
  const { emitOrientation } = await renderTool('Level');

  await emitOrientation({ pitch: -0.8 });

  expect(screen.getByText('−0.8°')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Add your rig’s dimensions/ })).toBeOnTheScreen();
});

test.each([
  [{ pitch: 3, roll: -3 }, 'Within the fridge limit'],
  [{ roll: 3.1 }, 'Over the 3° fridge limit'],
  [{ pitch: 60 }, 'Lay the phone flat'],
  [{ roll: 12 }, /^Too steep for blocks/],
])('at %j says %s', async (orientation, expected) => {
  const { emitOrientation } = await renderTool('Level', WITH_TRAILER);

  await emitOrientation(orientation);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('says "No reading" and shows no angle when samples stop', async () => {
  const { emitOrientation } = await renderTool('Level');
  await emitOrientation({ pitch: 1 });

  await advanceTime(1500);

  expect(screen.getByText('No reading')).toBeOnTheScreen();
  expect(screen.queryByText(/°/)).toBeNull();
});

test('says "Level not supported" without an accelerometer', async () => {
  await renderTool('Level', {}, ({ motion }) => (motion.isAvailable = false));

  expect(screen.getByText('Level not supported')).toBeOnTheScreen();
});

test('a change of roll renders only the dial, the roll readout and the steps', async () => {
  const { emitOrientation } = await renderTool('Level', WITH_TRAILER);
  await emitOrientation({ pitch: 1, roll: 1.5 });

  const renderedTexts = await listRenderedTexts(() => emitOrientation({ pitch: 1, roll: 2.2 }));

  expect(renderedTexts).toEqual([
    ...['Front of rig', 'Roll', '2.2°', 'Right high'],
    ...['1', 'Raise left 3 in', '3 blocks high', '2', 'Lower tongue 4¼ in', 'After you unhitch'],
    'Within the fridge limit',
  ]);
});

test('samples that leave the reading unchanged render nothing', async () => {
  const { emitOrientation } = await renderTool('Level', WITH_TRAILER);
  await emitOrientation({ roll: 1.5 });

  expect(await listRenderedTexts(() => emitOrientation({ roll: 1.52 }))).toEqual([]);
});

test.each([
  ['in the background', ({ setIsInForeground }) => setIsInForeground(false)],
  ['on another tab', () => openTab('Inventory')],
])('releases the sensor, the tones and keep-awake %s', async (_situation, leaveScreen) => {
  const tool = await renderTool('Level', WITH_SOUND);
  expect(tool.display.setKeepAwake).toHaveBeenLastCalledWith(true);

  await leaveScreen(tool);

  expect(tool.motion.accelerometer.countListeners()).toBe(0);
  expect(tool.tones.release).toHaveBeenCalledTimes(1);
  expect(tool.display.setKeepAwake).toHaveBeenLastCalledWith(false);
});

test('reads again after returning to the foreground', async () => {
  const { emitOrientation, setIsInForeground } = await renderTool('Level');
  await setIsInForeground(false);
  await setIsInForeground(true);

  await emitOrientation({ roll: 2 });

  expect(screen.getByText('2.0°')).toBeOnTheScreen();
});

test('plays tones after "Sound off" is pressed, and never vibrates', async () => {
  const { emitOrientation, tones, haptics } = await renderTool('Level');
  await pressButton('Sound off');
  await screen.findByText('Sound on');

  await emitOrientation({ roll: 0.2 });
  await advanceTime(100);

  expect(tones.playTone).toHaveBeenCalledWith('level');
  expect(haptics.trigger).not.toHaveBeenCalled();
});

test('announces only stable results that differ from the previous one', async () => {
  const { emitOrientation, system } = await renderTool('Level', WITH_TRAILER);

  for (const roll of [1.5, 1.5, 1.5, 1.7, 1.7, 1.7, 1.2, 0.8, 0.2, 0.2, 0.4, 0.4]) {
    await emitOrientation({ roll });
    await advanceTime(1000);
  }

  expect(system.announceMessage.mock.calls).toEqual([['Raise left 2\u00A0in'], ['Level']]);
});

describe('two-position calibration', () => {
  async function measureTwice(firstOrientation, secondOrientation) {
    const { emitOrientation } = await renderTool('Level');
    await pressButton('Calibrate');
    await pressButton(/^Two-position/);
    await pressButton('Measure');
    await emitOrientation(firstOrientation);
    await pressButton('Measure again');
    await emitOrientation(secondOrientation);
  }

  test.each([2, 0])('on a %d° slope with a 0.8° bias stores 0.8°', async (slope) => {
    await measureTwice({ pitch: 0.8 + slope, heading: 0 }, { pitch: 0.8 - slope, heading: 180 });

    expect(await screen.findByText('Calibrated: pitch 0.8°, roll 0.0°')).toBeOnTheScreen();
  });

  test('rejects a second measurement of a phone that was not turned', async () => {
    await measureTwice({ pitch: 2.8 }, { pitch: 2.8 });

    expect(screen.getByText('The phone was not turned')).toBeOnTheScreen();
  });
});

test('zeroing makes the current tilt read 0.0°', async () => {
  const { emitOrientation } = await renderTool('Level');
  await pressButton('Calibrate');
  await pressButton(/^Set current reading as zero/);

  await pressButton('Set as zero');
  await emitOrientation({ pitch: 1.4, roll: -2 });
  await screen.findByText(/^Calibrated/);
  await emitOrientation({ pitch: 1.4, roll: -2 });

  expect(screen.getAllByText('0.0°')).toHaveLength(2);
});

test('resetting the calibration shows the raw tilt again', async () => {
  const { emitOrientation } = await renderTool('Level', {
    levelCalibration: [{ id: 'singleton', pitchOffset: 1, rollOffset: 0 }],
  });
  await pressButton('Calibrate');

  await pressButton('Reset calibration');
  await screen.findByText('Calibration reset');
  await emitOrientation({ pitch: 1.4 });

  expect(screen.getByText('1.4°')).toBeOnTheScreen();
});

test('guides the tongue back to the pitch that was saved at unhitching', async () => {
  const { emitOrientation } = await renderTool('Level', WITH_TRAILER);
  await pressButton(/^Hitch height/);
  await pressButton('Save this height');
  await emitOrientation({ pitch: 1 });
  await screen.findByText('Hitch height saved');

  await pressButton(/^Hitch height/);
  await pressButton('Guide me back');
  await emitOrientation({ pitch: 0 });

  expect(screen.getByText('Raise tongue 4¼ in')).toBeOnTheScreen();
});

test("counts layers of the user's block height", async () => {
  const { emitOrientation } = await renderTool('Level', WITH_TRAILER);
  await emitOrientation({ roll: 3 });

  await pressButton(/^Block height/);
  await fillFields({ 'Block height': '1,5' });
  await pressButton('Save');

  expect(await screen.findByText('3 blocks high')).toBeOnTheScreen();
});

test('shows the lift at each wheel after a van is chosen', async () => {
  const van = { ...TRAILER, id: 'van', name: 'Sprinter', type: 'van' };
  const { emitOrientation } = await renderTool('Level', {
    vehicles: [TRAILER, van],
    levelSettings: [{ ...WITH_SOUND.levelSettings[0], vehicleId: TRAILER.id }],
  });
  await emitOrientation({ pitch: 1, roll: 1.5 });

  await pressButton(/^Trailer/);
  await pressControl('radio', /^Sprinter/);

  expect(await screen.findByText('6¼ in')).toBeOnTheScreen();
});
