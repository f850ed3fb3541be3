import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import type { Letter } from '../samples/letterPdf';
import { renderLetter } from '../samples/renderLetter';
import { createNodeServices } from './createNodeServices';

/** Returns the first page of `letter` as a JPEG. */
export function createLetterPhoto(letter: Letter): Promise<Uint8Array> {
  return renderLetter(createNodeServices(new MemoryFileSystem()), letter);
}
