import { addDraft } from '../samples/addDocument';
import { createLetterPdf } from '../samples/letterPdf';
import { SAMPLE_BILL } from '../samples/sampleBill';
import { withArchive } from '../samples/withArchive';
import type { Scenario } from './scenario';

export const CAPTURE_SCENARIOS: Record<string, Scenario> = {
  'camera-denied': (services) => (services.camera.isPermitted = false),
  'camera-broken': (services) => (services.camera.isAvailable = false),
  'scanner-unavailable': (services) => (services.documentScanner.isAvailable = false),
  'unsaved-draft': (services) =>
    withArchive(services, async (archive) => addDraft(archive, await createLetterPdf(SAMPLE_BILL))),
  'incoming-share': async (services) =>
    services.incomingShares.pendingFiles.push({
      name: 'bill.pdf',
      bytes: await createLetterPdf(SAMPLE_BILL),
    }),
};
