import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { readPages, recognizePage } from '@/core/capture/readPages';
import { extractFields } from '@/core/extraction/extractFields';
import type { PdfReader } from '@/core/ports/pdfReader';
import type { Services } from '@/core/ports/services';
import type { PageText } from '@/models/pageText';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import { createNodeServices } from '../node/createNodeServices';
import { createPickedFile } from '../samples/addDocument';
import { createPageText } from '../samples/pageText';
import type { Evaluator } from './evaluator';

/** A phone reports its region's currency; a request gives only the locale. */
const CURRENCY_BY_REGION: Record<string, string> = {
  GB: 'GBP',
  US: 'USD',
  CA: 'CAD',
  AU: 'AUD',
  NZ: 'NZD',
  CH: 'CHF',
  MY: 'MYR',
  IN: 'INR',
  MX: 'MXN',
  JP: 'JPY',
};

const requestSchema = z.object({
  file: z.string().default(''),
  text: z.string().optional(),
  locale: z.string().default('en-GB'),
  today: z.iso.date(),
  forceOcr: z.boolean().default(false),
});

function omitTextLayer(pdfReader: PdfReader): PdfReader {
  return {
    async open(uri, password) {
      const pdf = await pdfReader.open(uri, password);
      return typeof pdf === 'string' ? pdf : { ...pdf, getTextLayer: async () => null };
    },
  };
}

async function loadPages(
  services: Services,
  { file, text, forceOcr }: z.infer<typeof requestSchema>,
): Promise<PageText[]> {
  if (text !== undefined) return [createPageText(text)];
  if (file.endsWith('.lines.json')) return JSON.parse(readFileSync(file, 'utf8')).pages;
  const { uri } = await createPickedFile(services, readFileSync(file));
  const pdfReader = forceOcr ? omitTextLayer(services.pdfReader) : services.pdfReader;
  const requestPassword = () => Promise.reject(new Error(`${file} requires a password`));
  const pages: PageText[] = [];
  for await (const page of readPages({ ...services, pdfReader }, uri, { requestPassword }))
    pages.push(page.text ?? (await recognizePage(services, page.image)));
  services.fileSystem.delete(uri);
  return pages;
}

export function createExtractionEvaluator(): Evaluator {
  const services = createNodeServices(new MemoryFileSystem());
  return {
    async evaluate(rawRequest) {
      const request = requestSchema.parse(rawRequest);
      const { locale, today } = request;
      const { type, sender, docDate, amount, dueDate, expiryDate } = extractFields({
        pages: await loadPages(services, request),
        locale,
        today,
        defaultCurrency: CURRENCY_BY_REGION[locale.slice(-2)] ?? 'EUR',
        knownSenders: [],
      });
      return {
        type: type.value,
        sender: sender.value,
        docDate: docDate.value,
        amountMinor: amount.value?.amountMinor ?? null,
        currency: amount.value?.currency ?? null,
        dueDate: dueDate.value,
        expiryDate: expiryDate.value,
        confidence: {
          type: type.confidence,
          sender: sender.confidence,
          docDate: docDate.confidence,
          amountMinor: amount.confidence,
          currency: amount.confidence,
          dueDate: dueDate.confidence,
          expiryDate: expiryDate.confidence,
        },
      };
    },
    close: () => services.textRecognizer.terminate(),
  };
}
