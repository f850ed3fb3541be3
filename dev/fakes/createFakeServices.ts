import type { Services } from '@/core/ports/services';
import type { DeviceInfo } from '@/core/ports/system';
import { FakeBilling } from '@/test/FakeBilling';
import { FakeSyncStore } from '../FakeSyncStore';
import { FakeAuthenticator } from './FakeAuthenticator';
import { FakeBackupPicker } from './FakeBackupPicker';
import { FakeCalendar } from './FakeCalendar';
import { FakeCamera } from './FakeCamera';
import { FakeDirectoryPicker } from './FakeDirectoryPicker';
import { FakeDocumentScanner } from './FakeDocumentScanner';
import { FakeHttpClient } from './FakeHttpClient';
import { FakeIncomingShares } from './FakeIncomingShares';
import { FakeNotificationScheduler } from './FakeNotificationScheduler';
import { FakePdfViewer } from './FakePdfViewer';
import { FakeScreenPrivacy } from './FakeScreenPrivacy';
import { FakeSpeechRecognizer } from './FakeSpeechRecognizer';
import { FakeSyncKeychain } from './FakeSyncKeychain';
import {
  FakeAppLifecycle,
  FakeClock,
  FakeFilePicker,
  FakeNetwork,
  FakeSecureStorage,
  FakeShareSheet,
  FakeSystemSettings,
} from './system';

/** The ports that do real work, and so differ between Node and the browser. */
export type RuntimeServices = Pick<
  Services,
  'crypto' | 'databaseDriver' | 'fileSystem' | 'imageProcessor' | 'pdfReader' | 'textRecognizer'
>;

export function createFakeServices<Runtime extends RuntimeServices>(runtime: Runtime) {
  const clock = new FakeClock();
  const deviceInfo: DeviceInfo = {
    platform: 'ios',
    appVersion: '1.0.0',
    locale: 'en-GB',
    currency: 'GBP',
    firstWeekday: 1,
  };
  return {
    ...runtime,
    appLifecycle: new FakeAppLifecycle(),
    authenticator: new FakeAuthenticator(),
    backupPicker: new FakeBackupPicker(runtime),
    billing: new FakeBilling(),
    calendar: new FakeCalendar(),
    camera: new FakeCamera(runtime),
    clock,
    deviceInfo,
    directoryPicker: new FakeDirectoryPicker(runtime.fileSystem),
    documentScanner: new FakeDocumentScanner(runtime),
    filePicker: new FakeFilePicker(),
    haptics: { playImpact() {}, playSelection() {}, playSuccess() {} },
    httpClient: new FakeHttpClient(),
    incomingShares: new FakeIncomingShares(runtime),
    network: new FakeNetwork(),
    notificationScheduler: new FakeNotificationScheduler(clock),
    pdfViewer: new FakePdfViewer(runtime),
    screenPrivacy: new FakeScreenPrivacy(),
    secureStorage: new FakeSecureStorage(),
    shareSheet: new FakeShareSheet(runtime.fileSystem),
    speechRecognizer: new FakeSpeechRecognizer(),
    syncKeychain: new FakeSyncKeychain(),
    syncStore: new FakeSyncStore(),
    systemSettings: new FakeSystemSettings(),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices<RuntimeServices>>;
