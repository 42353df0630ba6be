// uuid reads the global that this polyfill defines.
import 'react-native-get-random-values';

import * as fileSystem from '@dr.pogodin/react-native-fs';
import { open } from '@op-engineering/op-sqlite';
import Clipboard from '@react-native-clipboard/clipboard';
import Geolocation from '@react-native-community/geolocation';
import * as picker from '@react-native-documents/picker';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import * as localize from 'react-native-localize';
import * as notifyKit from 'react-native-notify-kit';
import { v4 as createUuid } from 'uuid';
import NativeLocationStatus from '../../modules/device/src/NativeLocationStatus';
import NativeMotion from '../../modules/device/src/NativeMotion';
import NativeTorch from '../../modules/device/src/NativeTorch';
import type { Dependencies } from '../platform/Dependencies';
import { createAppLifecycle } from './appLifecycle';
import { backButton } from './backButton';
import { createDatabaseFile } from './databaseFile';
import { readDeviceLocale } from './deviceLocale';
import { display } from './display';
import { createFileDirectory } from './fileDirectory';
import { createFileTransfer } from './fileTransfer';
import { haptics } from './haptics';
import { createLocationSource } from './locationSource';
import { createMotionSource } from './motionSource';
import { createNotificationScheduler } from './notificationScheduler';
import { createSystemActions } from './systemActions';
import { tonePlayer } from './tonePlayer';
import { createTorch } from './torch';

export function createPhoneDependencies(): Dependencies {
  const os = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    appLifecycle: createAppLifecycle(AppState),
    backButton,
    clock: { getNow: () => new Date() },
    createId: () => createUuid(),
    databaseFile: createDatabaseFile(open, fileSystem),
    display,
    fileTransfer: createFileTransfer(picker, fileSystem),
    haptics,
    locale: readDeviceLocale(localize),
    location: createLocationSource(
      {
        geolocation: Geolocation,
        permissionsAndroid: PermissionsAndroid,
        statusModule: NativeLocationStatus,
      },
      os,
    ),
    motion: createMotionSource(NativeMotion, os),
    notifications: createNotificationScheduler(notifyKit, os),
    snapshotDirectory: createFileDirectory(fileSystem, 'snapshots'),
    system: createSystemActions({ clipboard: Clipboard, linking: Linking }, os),
    tones: tonePlayer,
    torch: createTorch(NativeTorch),
  };
}
