import QuickCrypto from 'react-native-quick-crypto';
import { createTemporaryUri } from '@/core/files/fileChunks';
import type { Services } from '@/core/ports/services';
import { createCryptoProvider, type NodeCryptoApi } from './cryptoProvider';
import { databaseDriver } from './databaseDriver';
import { filePicker } from './filePicker';
import { fileSystem } from './fileSystem';
import { imageProcessor } from './imageProcessor';
import { createNotificationScheduler } from './notificationScheduler';
import { createPdfReader } from './pdfReader';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { appLifecycle, getDeviceInfo, haptics, network, systemSettings } from './system';
import { textRecognizer } from './textRecognizer';

export function createDeviceServices(): Services {
  // The library implements Node's API, but declares it with its own Buffer type.
  const crypto = createCryptoProvider(QuickCrypto as unknown as NodeCryptoApi);
  return {
    appLifecycle,
    clock: { getNow: () => new Date() },
    crypto,
    databaseDriver,
    deviceInfo: getDeviceInfo(),
    filePicker,
    fileSystem,
    haptics,
    imageProcessor,
    network,
    notificationScheduler: createNotificationScheduler(),
    pdfReader: createPdfReader(() => createTemporaryUri({ crypto, fileSystem }, 'page.jpg')),
    secureStorage,
    shareSheet,
    systemSettings,
    textRecognizer,
  };
}
