import { readFileBytes } from '@/core/files/fileChunks';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import { createPickedFile } from '../samples/addDocument';
import { createLetterPdf, type Letter } from '../samples/letterPdf';
import { createNodeServices } from './createNodeServices';

const PHOTO_EDGE = 1600;

/** Returns the first page of `letter` as a JPEG. */
export async function createLetterPhoto(letter: Letter): Promise<Uint8Array> {
  const services = createNodeServices(new MemoryFileSystem());
  const { uri } = await createPickedFile(services, await createLetterPdf(letter));
  const pdf = await services.pdfReader.open(uri, null);
  if (typeof pdf === 'string') throw new Error(`The letter's PDF did not open: ${pdf}`);
  const image = await pdf.renderPage(0, PHOTO_EDGE);
  await pdf.close();
  return readFileBytes(services.fileSystem, image.uri);
}
