import QuickCrypto from 'react-native-quick-crypto';
import { createTemporaryUri } from '@/core/files/fileChunks';
import type { Services } from '@/core/ports/services';
import { ElapsedClock } from '@/modules/elapsed-clock';
import { createAuthenticator } from './authenticator';
import { createBackupPicker } from './backupPicker';
import { createBilling } from './billing';
import { createCalendar } from './calendar';
import { createCamera } from './camera';
import { createCryptoProvider, type NodeCryptoApi } from './cryptoProvider';
import { databaseDriver } from './databaseDriver';
import { directoryPicker } from './directoryPicker';
import { createDocumentScanner } from './documentScanner';
import { filePicker } from './filePicker';
import { fileSystem } from './fileSystem';
import { createHttpClient } from './httpClient';
import { imageProcessor } from './imageProcessor';
import { createIncomingShares } from './incomingShares';
import { createNotificationScheduler } from './notificationScheduler';
import { createPdfReader } from './pdfReader';
import { createPdfViewer } from './pdfViewer';
import { createScreenPrivacy } from './screenPrivacy';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { createSpeechRecognizer } from './speechRecognizer';
import { createSyncKeychain } from './syncKeychain';
import { createSyncStore } from './syncStore';
import { appLifecycle, getDeviceInfo, haptics, network, systemSettings } from './system';
import { textRecognizer } from './textRecognizer';

export function createDeviceServices(): Services {
  // The library implements Node's API, but declares it with its own Buffer type.
  const crypto = createCryptoProvider(QuickCrypto as unknown as NodeCryptoApi);
  return {
    appLifecycle,
    authenticator: createAuthenticator(),
    backupPicker: createBackupPicker(),
    billing: createBilling(),
    calendar: createCalendar(),
    camera: createCamera(),
    clock: { getNow: () => new Date(), getElapsedMs: () => ElapsedClock.getElapsedMs() },
    crypto,
    databaseDriver,
    deviceInfo: getDeviceInfo(),
    directoryPicker,
    documentScanner: createDocumentScanner(),
    filePicker,
    fileSystem,
    haptics,
    httpClient: createHttpClient(),
    imageProcessor,
    incomingShares: createIncomingShares(),
    network,
    notificationScheduler: createNotificationScheduler(),
    pdfReader: createPdfReader(() => createTemporaryUri({ crypto, fileSystem }, 'page.jpg')),
    pdfViewer: createPdfViewer(),
    screenPrivacy: createScreenPrivacy(),
    secureStorage,
    shareSheet,
    speechRecognizer: createSpeechRecognizer(),
    syncKeychain: createSyncKeychain(),
    syncStore: createSyncStore(),
    systemSettings,
    textRecognizer,
  };
}
