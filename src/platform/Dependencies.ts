import type { AppLifecycle } from './AppLifecycle';
import type { BackButton } from './BackButton';
import type { Clock } from './Clock';
import type { DeviceLocale } from './DeviceLocale';
import type { Display } from './Display';
import type { FileDirectory } from './FileDirectory';
import type { FileTransfer } from './FileTransfer';
import type { Haptics } from './Haptics';
import type { LocationSource } from './LocationSource';
import type { MotionSource } from './MotionSource';
import type { NotificationScheduler } from './NotificationScheduler';
import type { DatabaseFile } from './SqlConnection';
import type { SystemActions } from './SystemActions';
import type { TonePlayer } from './TonePlayer';
import type { Torch } from './Torch';

/** Everything that differs between the phone, the browser preview and the tests. */
export interface Dependencies {
  appLifecycle: AppLifecycle;
  backButton: BackButton;
  clock: Clock;
  createId: () => string;
  databaseFile: DatabaseFile;
  display: Display;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  locale: DeviceLocale;
  location: LocationSource;
  motion: MotionSource;
  notifications: NotificationScheduler;
  snapshotDirectory: FileDirectory;
  system: SystemActions;
  tones: TonePlayer;
  torch: Torch;
}
