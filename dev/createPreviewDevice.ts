import { toLocalDate } from '../src/lib/localDate';
import type { Clock } from '../src/platform/Clock';
import type { Dependencies } from '../src/platform/Dependencies';
import { createBrowserDatabaseFile } from './browser/browserDatabaseFile';
import { createBrowserFileDirectory } from './browser/browserFileDirectory';
import { browserFileTransfer } from './browser/browserFileTransfer';
import { createDataset } from './datasets/createDataset';
import { seedDatabase } from './datasets/dataset';
import { createEmitter, type Emitter } from './fakes/emitter';
import { createFakeBackButton } from './fakes/fakeBackButton';
import {
  createFakeLocationSource,
  DEFAULT_COORDINATES,
  type FakeLocationSource,
} from './fakes/fakeLocationSource';
import { createFakeMotionSource, type FakeMotionSource } from './fakes/fakeMotionSource';
import { createFakeNotificationScheduler } from './fakes/fakeNotificationScheduler';
import { createFakeTorch } from './fakes/fakeTorch';
import { createFaultyDatabaseFile } from './fakes/faultyDatabaseFile';
import { METRIC_LOCALE, US_LOCALE } from './fakes/locales';
import { createOrientationSamples, type Orientation } from './fakes/orientationSamples';
import type { PreviewOptions } from './previewOptions';

const SAMPLE_INTERVAL_MS = 20;

export interface PreviewDevice {
  dependencies: Dependencies;
  /** Mutable: the sensors report it 50 times a second. */
  orientation: Orientation;
  location: FakeLocationSource;
  /** Describes the calls that have no effect in a browser, such as opening the system settings. */
  systemCalls: Emitter<string>;
}

function createMotionSource(options: PreviewOptions, orientation: Orientation): FakeMotionSource {
  const motion = createFakeMotionSource();
  motion.isAvailable = options.sensors !== 'none';
  if (options.sensors === 'silent') return motion;

  const accuracy = options.sensors === 'inaccurate' ? 'low' : 'high';
  setInterval(() => {
    const samples = createOrientationSamples(orientation, performance.now());
    motion.accelerometer.emit(samples.accelerometer);
    motion.magnetometer.emit({ ...samples.magnetometer, accuracy });
  }, SAMPLE_INTERVAL_MS);
  return motion;
}

async function createStorage(
  { dataset, reset, database }: PreviewOptions,
  clock: Clock,
): Promise<Pick<Dependencies, 'databaseFile' | 'snapshotDirectory'>> {
  const name = dataset ? 'dataset' : 'persistent';
  const databaseFile = createBrowserDatabaseFile(name);
  const snapshotDirectory = createBrowserFileDirectory(`${name}-snapshots`);
  if (dataset && reset) {
    for (const fileName of await snapshotDirectory.listFileNames())
      await snapshotDirectory.deleteFile(fileName);
    await databaseFile.deleteFile();
    const rows = createDataset(dataset, toLocalDate(clock.getNow()));
    const start = performance.now();
    await seedDatabase(databaseFile, rows);
    // The restore benchmark compares itself with these plain inserts.
    performance.measure('seed', { start });
  }
  return { databaseFile: createFaultyDatabaseFile(databaseFile, database), snapshotDirectory };
}

export async function createPreviewDevice(options: PreviewOptions): Promise<PreviewDevice> {
  const clockOffsetMs = options.now ? options.now.getTime() - Date.now() : 0;
  const clock = { getNow: () => new Date(Date.now() + clockOffsetMs) };
  const orientation = { pitch: options.pitch, roll: options.roll, heading: options.heading };
  const systemCalls = createEmitter<string>();
  const location = Object.assign(createFakeLocationSource(clock), {
    outcome: options.location,
    // A dataset with content stands for a user who has answered the permission prompt before.
    hasPrompted: options.dataset !== undefined && options.dataset !== 'empty',
  });
  if (options.latitude !== undefined) location.moveTo(options.latitude, DEFAULT_COORDINATES.longitude);

  const backButton = createFakeBackButton();
  document.addEventListener('keydown', (event) => event.key === 'Escape' && backButton.press(), {
    capture: true,
  });

  const dependencies: Dependencies = {
    ...(await createStorage(options, clock)),
    appLifecycle: {
      isInForeground: () => !document.hidden,
      subscribe(listener) {
        const notifyListener = (): void => listener(!document.hidden);
        document.addEventListener('visibilitychange', notifyListener);
        return () => document.removeEventListener('visibilitychange', notifyListener);
      },
      scheduleIdleTask(task) {
        const handle = requestIdleCallback(task);
        return () => cancelIdleCallback(handle);
      },
    },
    backButton,
    clock,
    createId: () => crypto.randomUUID(),
    display: {
      hasNativeAnimationDriver: false,
      useFontScale: () => options.fontScale,
      setBrightness: (level) => systemCalls.emit(`Brightness ${Math.round(level * 100)}%`),
      restoreBrightness: () => systemCalls.emit('Brightness restored'),
      setKeepAwake: (isEnabled) => systemCalls.emit(`Keep awake: ${isEnabled}`),
      setSystemAppearance: (appearance) => systemCalls.emit(`System appearance: ${appearance}`),
    },
    fileTransfer: browserFileTransfer,
    haptics: { trigger: (feedback) => systemCalls.emit(`Haptic feedback: ${feedback}`) },
    locale: options.locale === 'metric' ? METRIC_LOCALE : US_LOCALE,
    location,
    motion: createMotionSource(options, orientation),
    notifications: Object.assign(createFakeNotificationScheduler(), {
      isPermitted: options.notifications !== 'denied',
    }),
    system: {
      copyText: (text) => void navigator.clipboard.writeText(text),
      shareText: async (text) => systemCalls.emit(`Share: ${text}`),
      openMapsApp: async ({ lat, lon }) => systemCalls.emit(`Open maps at ${lat}, ${lon}`),
      openAppSettings: async () => systemCalls.emit('Open app settings'),
      openLocationSettings: async () => systemCalls.emit('Open location settings'),
      announceMessage: (message) => systemCalls.emit(`Screen reader: ${message}`),
    },
    tones: {
      playTone: (tone) => systemCalls.emit(`Tone: ${tone}`),
      release: () => systemCalls.emit('Tones released'),
    },
    torch: Object.assign(createFakeTorch(), { isAvailable: options.torch !== 'none' }),
  };
  return { dependencies, orientation, location, systemCalls };
}
