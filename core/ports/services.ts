import type { CryptoProvider } from './cryptoProvider';
import type { DatabaseDriver } from './databaseDriver';
import type { FilePicker } from './filePicker';
import type { FileSystem } from './fileSystem';
import type { ImageProcessor } from './imageProcessor';
import type { NotificationScheduler } from './notificationScheduler';
import type { PdfReader } from './pdfReader';
import type { SecureStorage } from './secureStorage';
import type { ShareSheet } from './shareSheet';
import type { AppLifecycle, Clock, DeviceInfo, Haptics, Network, SystemSettings } from './system';
import type { TextRecognizer } from './textRecognizer';

/** Every port. An entry point creates the implementations and passes them to `App`. */
export interface Services {
  appLifecycle: AppLifecycle;
  clock: Clock;
  crypto: CryptoProvider;
  databaseDriver: DatabaseDriver;
  deviceInfo: DeviceInfo;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  imageProcessor: ImageProcessor;
  network: Network;
  notificationScheduler: NotificationScheduler;
  pdfReader: PdfReader;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  systemSettings: SystemSettings;
  textRecognizer: TextRecognizer;
}
