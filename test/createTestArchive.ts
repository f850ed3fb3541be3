import { openArchive } from '@/core/archive/openArchive';
import { MemoryFileSystem } from '@/dev/fakes/MemoryFileSystem';
import { createNodeServices } from '@/dev/node/createNodeServices';

/** Real SQLite, AES-GCM and pdf.js on 10 January 2027. OCR finds no text unless a test replaces `recognizeText`. */
export function createTestServices() {
  const services = createNodeServices(new MemoryFileSystem());
  services.clock.setNow(new Date(2027, 0, 10, 8));
  services.textRecognizer.recognizeText = async () => [];
  return services;
}

export async function createTestArchive(services = createTestServices()) {
  return { archive: await openArchive(services), services };
}

export function listStoredFiles({ fileSystem }) {
  return [...fileSystem.files.keys()];
}
