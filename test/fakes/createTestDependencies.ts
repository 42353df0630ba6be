import { createEmitter } from '../../dev/fakes/emitter';
import { createFakeBackButton } from '../../dev/fakes/fakeBackButton';
import { createFakeLocationSource } from '../../dev/fakes/fakeLocationSource';
import { createFakeMotionSource } from '../../dev/fakes/fakeMotionSource';
import { createFakeNotificationScheduler } from '../../dev/fakes/fakeNotificationScheduler';
import { createFakeTorch } from '../../dev/fakes/fakeTorch';
import { US_LOCALE } from '../../dev/fakes/locales';
import { createFakeFileTransfer } from './fakeFileTransfer';
import { createMemoryDatabaseFile } from './memoryDatabaseFile';
import { createMemoryFileDirectory } from './memoryFileDirectory';

/** The local date of the fake clock, which starts at noon. */
export const CURRENT_DATE = '2027-05-14';

function createFakeClock() {
  let now = new Date(`${CURRENT_DATE}T12:00:00`);
  return {
    getNow: () => now,
    setNow(dateTime) {
      now = new Date(dateTime);
    },
  };
}

function createFakeAppLifecycle() {
  const emitter = createEmitter();
  const idleTasks = new Set();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    subscribe: emitter.subscribe,
    setIsInForeground(value) {
      isInForeground = value;
      emitter.emit(value);
    },
    scheduleIdleTask(task) {
      idleTasks.add(task);
      return () => idleTasks.delete(task);
    },
    runIdleTasks() {
      const tasks = [...idleTasks];
      idleTasks.clear();
      for (const task of tasks) task();
    },
  };
}

export function createTestDependencies() {
  const clock = createFakeClock();
  let idCount = 0;
  return {
    appLifecycle: createFakeAppLifecycle(),
    backButton: createFakeBackButton(),
    clock,
    createId: () => `id-${String(++idCount).padStart(6, '0')}`,
    databaseFile: createMemoryDatabaseFile(),
    display: {
      hasNativeAnimationDriver: false,
      useFontScale: () => 1,
      setBrightness: jest.fn(),
      restoreBrightness: jest.fn(),
      setKeepAwake: jest.fn(),
      setSystemAppearance: jest.fn(),
    },
    fileTransfer: createFakeFileTransfer(),
    haptics: { trigger: jest.fn() },
    locale: US_LOCALE,
    location: createFakeLocationSource(clock),
    motion: createFakeMotionSource(),
    notifications: createFakeNotificationScheduler(),
    snapshotDirectory: createMemoryFileDirectory(),
    system: {
      copyText: jest.fn(),
      shareText: jest.fn(async () => {}),
      openMapsApp: jest.fn(async () => {}),
      openAppSettings: jest.fn(async () => {}),
      openLocationSettings: jest.fn(async () => {}),
      announceMessage: jest.fn(),
    },
    tones: { playTone: jest.fn(), release: jest.fn() },
    torch: createFakeTorch(),
  };
}
