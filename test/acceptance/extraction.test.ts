import type { Archive } from '@/core/archive/Archive';
import { createBinder } from '@/core/binders/createBinder';
import type { Draft } from '@/core/capture/draft';
import { putDraft } from '@/core/capture/draftRepository';
import { listUncertainFields } from '@/core/capture/fieldStatus';
import { createProposal } from '@/core/capture/proposal';
import { saveDraft } from '@/core/capture/saveDraft';
import { BINDER_BY_TYPE } from '@/core/filing/binderPresets';
import { extractFromRows } from '@/dev/samples/pageText';
import { createTestArchive } from '../createTestArchive';

const ENERGY_BILL = ['Brightwell Energy', 'Invoice', 'Electricity, 268 kWh  £80.48', 'Total  £80.48'];
const PLAIN_INVOICE = ['Finch Design Ltd', 'Invoice', 'Total  £90.00'];
const POLICY = ['Kite Mutual', 'Policy schedule', 'Cover ends  31/08/2027', 'You must give 30 days’ notice.'];

function proposeValues(archive: Archive, rows: string[], corrections: Draft['corrections'] = {}) {
  return createProposal(archive, extractFromRows(rows), corrections);
}

async function saveRows(archive: Archive, rows: string[], corrections: Draft['corrections'] = {}) {
  const id = archive.services.crypto.createUuid();
  const draft: Draft = {
    id,
    createdAt: '2027-01-10T08:00:00Z',
    source: 'files',
    sourceUrl: null,
    pages: [],
    corrections,
  };
  await archive.database.write((transaction) => putDraft(transaction, draft));
  await saveDraft(archive, draft, await proposeValues(archive, rows, corrections));
}

function createBinderChoice(name: string) {
  return { ...BINDER_BY_TYPE.other, name };
}

let archive: Archive;

beforeEach(async () => {
  ({ archive } = await createTestArchive());
});

test('a clear topic proposes a new binder', async () => {
  const { values } = await proposeValues(archive, POLICY);

  expect(values.binder).toMatchObject({ id: null, name: 'Insurance', leadDays: 30 });
});

test('a binder named after the topic in another language is suggested', async () => {
  await createBinder(archive, { ...createBinderChoice('Strom'), parentId: null });

  expect((await proposeValues(archive, ENERGY_BILL)).values.binder.name).toBe('Strom');
});

test('a binder whose documents share the topic is suggested', async () => {
  await saveRows(archive, ['Kite Water Ltd', 'Your water bill'], {
    binder: createBinderChoice('Blue shelf'),
  });

  expect((await proposeValues(archive, ENERGY_BILL)).values.binder.name).toBe('Blue shelf');
});

test('without a topic or a binder, a new binder is named after the type', async () => {
  expect((await proposeValues(archive, PLAIN_INVOICE)).values.binder).toMatchObject({
    id: null,
    name: 'Bills',
  });
});

test('without a topic, the most recently used binder is marked for checking', async () => {
  await saveRows(archive, POLICY);

  const proposal = await proposeValues(archive, PLAIN_INVOICE);

  expect(proposal.values.binder.name).toBe('Insurance');
  expect(listUncertainFields(proposal, {})).toContain('binder');
});

test('a corrected binder overrides the topic for every spelling of that sender', async () => {
  await createBinder(archive, { ...createBinderChoice('Utilities'), parentId: null });
  await saveRows(archive, ENERGY_BILL, { binder: createBinderChoice('Cottage') });

  const { values } = await proposeValues(archive, ['BRIGHTWELL ENERGY LTD', ...ENERGY_BILL.slice(1)]);

  expect(values.binder.name).toBe('Cottage');
});

test('a rule’s type applies when the text is inconclusive', async () => {
  await saveRows(archive, PLAIN_INVOICE, { type: 'contract' });

  const { values } = await proposeValues(archive, [
    'Finch Design Ltd',
    'Sketches of the kitchen and the hall follow.',
  ]);

  expect(values.type).toBe('contract');
});

test('a rule’s type yields to conclusive text', async () => {
  await saveRows(archive, PLAIN_INVOICE, { type: 'contract' });

  expect((await proposeValues(archive, PLAIN_INVOICE)).values.type).toBe('invoice');
});

test('an unpaid invoice without a due date is marked for checking', async () => {
  expect(listUncertainFields(await proposeValues(archive, PLAIN_INVOICE), {})).toContain('dueDate');
});

test('saving a policy creates a renewal deadline on the last day to give notice', async () => {
  await saveRows(archive, POLICY);

  expect(await archive.database.query('SELECT kind, at FROM deadlines')).toEqual([
    { kind: 'renewal', at: '2027-08-01T09:00' },
  ]);
});
