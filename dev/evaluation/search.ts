import { PDFDocument } from '@cantoo/pdf-lib';
import { z } from 'zod';
import { openArchive } from '@/core/archive/openArchive';
import { findMatches } from '@/core/search/findMatches';
import { loadSearchContext } from '@/core/search/searchContext';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import { createNodeServices } from '../node/createNodeServices';
import { addDocument } from '../samples/addDocument';
import { createPageText } from '../samples/pageText';
import type { Evaluator } from './evaluator';

const requestSchema = z.object({ documentText: z.string(), query: z.string() });

function createBlankPdf(): Promise<Uint8Array> {
  return PDFDocument.create().then((pdf) => {
    pdf.addPage();
    return pdf.save();
  });
}

/** Imports and saves a page on which OCR finds `documentText`, then searches the archive. */
export function createSearchEvaluator(): Evaluator {
  return {
    async evaluate(rawRequest) {
      const { documentText, query } = requestSchema.parse(rawRequest);
      const services = createNodeServices(new MemoryFileSystem());
      services.textRecognizer.recognizeText = async () => createPageText(documentText).lines;
      const archive = await openArchive(services);
      await addDocument(archive, await createBlankPdf());
      const { rowNumbers } = await findMatches(archive.database, query, await loadSearchContext(archive));
      await archive.database.close();
      return { matches: rowNumbers.length > 0 };
    },
  };
}
