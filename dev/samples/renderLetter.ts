import { readFileBytes } from '@/core/files/fileChunks';
import type { Services } from '@/core/ports/services';
import { createPickedFile } from './addDocument';
import { createLetterPdf, type Letter } from './letterPdf';

const PHOTO_EDGE = 1600;

/** Returns the first page of `letter` as a JPEG, and leaves no temporary file. */
export async function renderLetter(services: Services, letter: Letter): Promise<Uint8Array> {
  const { fileSystem, pdfReader } = services;
  const { uri } = await createPickedFile(services, await createLetterPdf(letter));
  const pdf = await pdfReader.open(uri, null);
  if (typeof pdf === 'string') throw new Error(`The letter's PDF did not open: ${pdf}`);
  const image = await pdf.renderPage(0, PHOTO_EDGE);
  await pdf.close();
  const bytes = readFileBytes(fileSystem, image.uri);
  for (const temporaryUri of [uri, image.uri]) fileSystem.delete(temporaryUri);
  return bytes;
}
