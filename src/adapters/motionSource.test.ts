import { createEmitter } from '../../dev/fakes/emitter';
import { createMotionSource } from './motionSource';

function createSource(os) {
  const accelerometer = createEmitter();
  const magnetometer = createEmitter();
  const enabledSensors = {};
  const motionModule = {
    onAccelerometerSample: (listener) => ({ remove: accelerometer.subscribe(listener) }),
    onMagnetometerSample: (listener) => ({ remove: magnetometer.subscribe(listener) }),
    setAccelerometerEnabled: (isEnabled) => (enabledSensors.accelerometer = isEnabled),
    setMagnetometerEnabled: (isEnabled) => (enabledSensors.magnetometer = isEnabled),
  };
  return { accelerometer, magnetometer, enabledSensors, source: createMotionSource(motionModule, os) };
}

describe.each([
  ['android', 9.80665, 3],
  ['ios', -1, 2],
])('on %s', (os, faceUpZ, highAccuracyCode) => {
  test('delivers each accelerometer sample once to each listener, normalized', () => {
    const { source, accelerometer } = createSource(os);
    const zValues = [];
    source.subscribeToAccelerometer(({ z }) => zValues.push(z));
    source.subscribeToAccelerometer(({ z }) => zValues.push(z));

    accelerometer.emit({ x: 0, y: 0, z: faceUpZ, timestamp: 1 });

    expect(zValues).toEqual([9.80665, 9.80665]);
  });

  test('delivers the magnetometer accuracy by name', () => {
    const { source, magnetometer } = createSource(os);
    const listener = jest.fn();
    source.subscribeToMagnetometer(listener);

    magnetometer.emit({ x: 0, y: 22, z: -44, timestamp: 1, accuracy: highAccuracyCode });

    expect(listener).toHaveBeenCalledWith({ x: 0, y: 22, z: -44, timestamp: 1, accuracy: 'high' });
  });

  test('keeps a sensor enabled while one listener remains', () => {
    const { source, enabledSensors } = createSource(os);
    const unsubscribe = source.subscribeToAccelerometer(jest.fn());
    source.subscribeToAccelerometer(jest.fn());

    unsubscribe();

    expect(enabledSensors).toEqual({ accelerometer: true });
  });

  test('disables a sensor when its last listener unsubscribes', () => {
    const { source, enabledSensors } = createSource(os);
    const unsubscribe = source.subscribeToMagnetometer(jest.fn());

    unsubscribe();

    expect(enabledSensors).toEqual({ magnetometer: false });
  });
});
