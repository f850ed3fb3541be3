import fc from 'fast-check';
import { insertDocumentDeadline } from '@/core/deadlines/documentDeadlines';
import type { Document } from '@/models/document';
import { createTestArchive } from '@/test/createTestArchive';
import { insertDocuments } from '@/dev/samples/insertDocuments';
import { findMatches } from './findMatches';
import { loadSearchContext } from './searchContext';
import { loadResults } from './searchResults';

async function createSearchableArchive(documents: Partial<Document>[]) {
  const { archive } = await createTestArchive();
  await insertDocuments(archive, documents);
  async function runSearch(text: string) {
    const matches = await findMatches(archive.database, text, await loadSearchContext(archive));
    const results = await loadResults(archive.database, matches);
    return { ...matches, results, titles: results.map((result) => result.document.title) };
  }
  return { archive, runSearch, findTitles: async (text: string) => (await runSearch(text)).titles };
}

describe('text', () => {
  test.each([
    ['Chimney sweeping', 'chim'],
    ['One spare battery', 'batteries'],
    ['Kraftfahrzeugsteuerbescheid', 'steuer'],
    ['Jahreskindergeld', 'geld'],
    ['Gärtnerei Böhm', 'gaertnerei bohm'],
    ['Gaertnerei Boehm', 'gärtnerei bohm'],
    ['Lindenstraße 4', 'lindenstrasse'],
    ['Lindenstrasse 4', 'Lindenstraße'],
    ['Cre\u0300che fees', 'crèche'],
    ['Certiﬁed copy', 'certified'],
    ['Mainte-\nnance visit', 'maintenance'],
    ['M A H N U N G', 'mahnung'],
    ['G E B Ü H R', 'gebuehr'],
    ['Tax return 2024', 'tax return 2024'],
    ['Wi-Fi router', 'wifi'],
    ['Wifi router', 'wi-fi'],
    ['Form P60', 'P-60'],
    ['Form W-2', 'w2'],
    ['Case 55/AB/90817-C', '55/ab/90817-c'],
    ['Order RE0090817', '90817'],
    ['NL91 ABNA 0417 1643 00', 'NL91ABNA0417164300'],
    ['NL91ABNA0417164300', 'NL91 ABNA 0417 1643 00'],
    ['Summe 1.234,50', '1234.5'],
    ['Total 1234.50', '£1,234.50'],
    ['New rad1ator', 'radiator'],
    ['Annual rnaintenance', 'maintenance'],
    ['Emergency plumber', 'plubmer'],
    ['Heizkostenabrechnung', 'heizkosetn'],
    ['東京電力の請求書', '請求'],
    ['Keys NOT (returned', 'NOT (returned*'],
  ])('finds %j by %j', async (ocrText, query) => {
    const { findTitles } = await createSearchableArchive([{ ocrText }]);

    expect(await findTitles(query)).toEqual(['Scan']);
  });

  test.each([
    ['Customer 5512093', '5512094'],
    ['Order AB55120', 'AB55121'],
    ['Total 13.20', '3.20'],
    ['Form W-22', 'W-2'],
    ['Tent hire', 'rent'],
    ['Current balance', 'rent'],
    ['Pay later', 'water'],
    ['Chimney sweeping', 'chimney roof'],
    ['Chimney sweeping', '***'],
  ])('does not find %j by %j', async (ocrText, query) => {
    const { findTitles } = await createSearchableArchive([{ ocrText }]);

    expect(await findTitles(query)).toEqual([]);
  });

  test('forgives only OCR errors in a short word that exists as typed', async () => {
    const { findTitles } = await createSearchableArchive([
      { title: 'Exact', ocrText: 'heater' },
      { title: 'Misread', ocrText: 'hcater' },
      { title: 'Unrelated', ocrText: 'header' },
    ]);

    expect(await findTitles('heater')).toEqual(['Exact', 'Misread']);
  });

  test('finds a part that hundreds of compounds share', async () => {
    const { runSearch } = await createSearchableArchive(
      Array.from({ length: 400 }, (_, index) => ({
        title: `${index}`,
        ocrText: `tarif${index}versicherung`,
      })),
    );

    expect((await runSearch('versicherung')).rowNumbers).toHaveLength(400);
  });

  test('ranks a title or sender match before a newer text match', async () => {
    const { findTitles } = await createSearchableArchive([
      { title: 'Roof repair', docDate: '2020-01-01' },
      { title: 'Quote', sender: 'Alder Roofing', docDate: '2021-01-01' },
      { title: 'Survey', ocrText: 'The roof is sound', docDate: '2026-01-01' },
    ]);

    expect(await findTitles('roof')).toEqual(['Quote', 'Roof repair', 'Survey']);
  });

  test.each([
    [{ ocrText: 'We replaced all of the\ngutters today' }, ['…all of the ', 'gutters', ' today']],
    [{ notes: 'Ask about gutters' }, ['Ask about ', 'gutters']],
    [{ tags: ['House', 'Gutters'] }, ['House, ', 'Gutters']],
  ])('highlights the match in %j', async (fields, texts) => {
    const { runSearch } = await createSearchableArchive([fields]);

    const { results } = await runSearch('gutter');

    expect(results[0]?.snippet).toEqual(texts.map((text, index) => ({ text, isMatch: index === 1 })));
  });
});

describe('filters', () => {
  const documents: Partial<Document>[] = [
    {
      title: 'Gas',
      type: 'invoice',
      sender: 'Red Kite',
      docDate: '2026-03-31',
      amountMinor: 5001,
      colourTag: 'red',
    },
    { title: 'Water', type: 'invoice', docDate: '2026-04-01', amountMinor: 5000, tags: ['Tax 2025'] },
    { title: 'Ramen', type: 'receipt', docDate: '2026-05-10', amountMinor: 900, currency: 'JPY' },
  ];

  test.each([
    ['bills', ['Water', 'Gas']],
    ['bills and receipts', ['Ramen', 'Water', 'Gas']],
    ['from red kite', ['Gas']],
    ['red letter', ['Gas']],
    ['blue binder', ['Ramen', 'Water', 'Gas']],
    ['March or May', ['Ramen', 'Gas']],
    ['after March before May', ['Water']],
    ['tax 2025', ['Water']],
    ['tax in 2025', []],
    ['over 50', ['Ramen', 'Gas']],
    ['over £50', ['Gas']],
    ['over 50 under 100', ['Gas']],
    ['everything', ['Ramen', 'Water', 'Gas']],
  ])('"%s" lists %j', async (query, titles) => {
    const { findTitles } = await createSearchableArchive(documents);

    expect(await findTitles(query)).toEqual(titles);
  });

  test('totals each currency separately', async () => {
    const { runSearch } = await createSearchableArchive([...documents, { title: 'No amount' }]);

    expect((await runSearch('everything')).totals).toEqual([
      { currency: 'GBP', amountMinor: 10001 },
      { currency: 'JPY', amountMinor: 900 },
    ]);
  });

  test.each([
    ['due next month', ['Cover', 'Open']],
    ['expiring next month', ['Cover']],
    ['due last month', ['Settled', 'Late']],
    ['overdue', ['Late']],
    ['unpaid', ['Late', 'Open']],
  ])('"%s" lists %j', async (query, titles) => {
    const deadlines = [
      { title: 'Open', kind: 'due', date: '2027-02-28', done: false },
      { title: 'Paid early', kind: 'due', date: '2027-02-10', done: true },
      { title: 'Cover', kind: 'expiry', date: '2027-02-01', done: false },
      { title: 'Late', kind: 'due', date: '2026-12-20', done: false },
      { title: 'Settled', kind: 'due', date: '2026-12-20', done: true },
    ] as const;
    const { archive, findTitles } = await createSearchableArchive(deadlines.map(({ title }) => ({ title })));
    for (const deadline of deadlines) {
      await archive.database.write((transaction) =>
        insertDocumentDeadline(archive, transaction, {
          ...deadline,
          documentId: deadline.title,
          leadDays: 0,
          isDirectDebit: false,
        }),
      );
    }

    expect(await findTitles(query)).toEqual(titles);
  });
});

describe('index', () => {
  test('follows an edit', async () => {
    const { archive, findTitles } = await createSearchableArchive([{ notes: 'Gartenhaus' }]);

    await archive.database.query("UPDATE documents SET notes = 'Dachfenster'");

    expect([await findTitles('gartenhaus'), await findTitles('fenster')]).toEqual([[], ['Scan']]);
  });

  test('keeps a term that another document still has', async () => {
    const { archive, findTitles } = await createSearchableArchive([
      { title: 'First', ocrText: 'Dachfenster' },
      { title: 'Second', ocrText: 'Dachfenster' },
    ]);

    await archive.database.query("DELETE FROM documents WHERE title = 'First'");

    expect(await findTitles('fenster')).toEqual(['Second']);
  });

  test('holds no text of a deleted document', async () => {
    const { archive } = await createSearchableArchive([
      { title: 'Kept' },
      { title: 'Deleted', ocrText: 'zyxwvu' },
    ]);
    const countTraces = () =>
      archive.database.query(
        `SELECT count(*) AS count FROM (
           SELECT block AS content FROM document_search_data UNION ALL SELECT block FROM search_spellings_data
           UNION ALL SELECT block FROM search_buffer_data UNION ALL SELECT c0 FROM search_spellings_content
           UNION ALL SELECT term FROM search_terms
         ) WHERE instr(CAST(content AS BLOB), CAST('yxw' AS BLOB))`,
      );
    expect(await countTraces()).not.toEqual([{ count: 0 }]);

    await archive.database.query("DELETE FROM documents WHERE title = 'Deleted'");

    expect(await countTraces()).toEqual([{ count: 0 }]);
  });
});

describe('any input', () => {
  const FRAGMENTS =
    `" ' * ( ) { } [ ] : ^ - + . , % \\ ? AND OR NOT NEAR title: \u0000 \ud800 \u0301 over under between and to
    from since last next due expired hundred thousand twenty ago days years March 31 0 999 2026 1900 2099 1e9 £ 1,2,3
    99999999999999999999 Q4 constructor __proto__ bills boiler`.split(/\s+/);

  test.each([
    ['Unicode', fc.string({ unit: 'binary', maxLength: 600, size: 'medium' })],
    ['graphemes', fc.string({ unit: 'grapheme' })],
    ['keywords', fc.array(fc.constantFrom(...FRAGMENTS), { maxLength: 12 }).map((words) => words.join(' '))],
    ['joined keywords', fc.array(fc.constantFrom(...FRAGMENTS, ' ', ' ')).map((words) => words.join(''))],
  ])('returns without an error for %s', async (_, queries) => {
    const { runSearch } = await createSearchableArchive([{ ocrText: 'Boiler 31', amountMinor: 100 }]);

    await fc.assert(
      fc.asyncProperty(queries, async (query) => (await runSearch(query)).results.length <= 1),
      { numRuns: 300 },
    );
  });

  test.each(['red ', 'q1 ', 'a"', '1-', 'twenty ', 'ﷺ'])(
    'returns without an error for %j repeated',
    async (text) => {
      const { findTitles } = await createSearchableArchive([{ ocrText: 'Boiler', docDate: '2020-06-01' }]);

      expect(await findTitles(text.repeat(500))).toEqual([]);
    },
  );
});
