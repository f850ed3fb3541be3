import type { Services } from '@/core/ports/services';
import type { DeviceInfo } from '@/core/ports/system';
import { FakeNotificationScheduler } from './FakeNotificationScheduler';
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
    clock,
    deviceInfo,
    filePicker: new FakeFilePicker(),
    haptics: { playImpact() {}, playSelection() {}, playSuccess() {} },
    network: new FakeNetwork(),
    notificationScheduler: new FakeNotificationScheduler(clock),
    secureStorage: new FakeSecureStorage(),
    shareSheet: new FakeShareSheet(runtime.fileSystem),
    systemSettings: new FakeSystemSettings(),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices<RuntimeServices>>;
