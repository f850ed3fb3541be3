import { getToday } from '@/core/archive/Archive';
import { createBinder } from '@/core/binders/createBinder';
import type { Services } from '@/core/ports/services';
import { BINDER_COLOURS, type Binder, type BinderInput } from '@/models/binder';
import { addCalendarDays, type CalendarDate } from '@/models/calendarDate';
import { DOCUMENT_TYPE_LABELS, type DocumentType } from '@/models/document';
import { createFormatters } from '@/models/formatters';
import { addDocument } from './addDocument';
import { createLetterPdf, type Letter } from './letterPdf';
import { withArchive } from './withArchive';

/** Offsets are days from today. */
interface Sample {
  title: string;
  sender: string;
  type: DocumentType;
  binder: string;
  dateOffset: number;
  amountMinor?: number;
  dueOffset?: number;
  expiryOffset?: number;
  isPaid?: boolean;
}

const BINDERS: Omit<BinderInput, 'parentId'>[] = [
  { name: 'Utilities', colour: BINDER_COLOURS.blue, icon: 'zap', leadDays: 7 },
  { name: 'Insurance', colour: BINDER_COLOURS.teal, icon: 'shield', leadDays: 30 },
  { name: 'Health', colour: BINDER_COLOURS.pink, icon: 'heart-pulse', leadDays: 7 },
  { name: 'Warranties', colour: BINDER_COLOURS.orange, icon: 'wrench', leadDays: 30 },
  { name: 'Car', colour: BINDER_COLOURS.yellow, icon: 'car', leadDays: 14 },
  { name: 'School', colour: BINDER_COLOURS.purple, icon: 'graduation-cap', leadDays: 7 },
  { name: 'Home', colour: BINDER_COLOURS.green, icon: 'house', leadDays: 30 },
];

const LETTERHEAD_COLOURS: Record<string, string> = {
  'Brightwell Energy': '#E8890C',
  'Pellam Hardware': BINDER_COLOURS.red,
};

// prettier-ignore
const RECENT_SAMPLES: Sample[] = [
  { title: 'Electricity, December', sender: 'Brightwell Energy', type: 'invoice', binder: 'Utilities', dateOffset: -6, amountMinor: 8450, dueOffset: 3 },
  { title: 'Home insurance', sender: 'Northgate Mutual', type: 'policy', binder: 'Insurance', dateOffset: -12, amountMinor: 31200, dueOffset: 12, expiryOffset: 353 },
  { title: 'Dishwasher warranty', sender: 'Pellam Hardware', type: 'warranty', binder: 'Warranties', dateOffset: -23, amountMinor: 42900, expiryOffset: 707 },
  { title: 'Dental check-up', sender: 'Harbour Dental', type: 'invoice', binder: 'Health', dateOffset: -32, amountMinor: 6800, dueOffset: -2 },
  { title: 'Gas, autumn quarter', sender: 'Moorcroft Gas', type: 'invoice', binder: 'Utilities', dateOffset: -39, amountMinor: 13240, dueOffset: -18, isPaid: true },
  { title: 'Parking permit', sender: 'Ashby Borough Council', type: 'certificate', binder: 'Car', dateOffset: -45, expiryOffset: 18 },
  { title: 'Tenancy agreement', sender: 'Linden Lettings', type: 'contract', binder: 'Home', dateOffset: -120, expiryOffset: 245 },
  { title: 'School trip', sender: 'Oakfield Primary', type: 'receipt', binder: 'School', dateOffset: -130, amountMinor: 2400 },
  { title: 'Annual service', sender: 'Green Lane Garage', type: 'invoice', binder: 'Car', dateOffset: -160, amountMinor: 24680 },
  { title: 'Car insurance', sender: 'Northgate Mutual', type: 'policy', binder: 'Insurance', dateOffset: -290, amountMinor: 48750, expiryOffset: 75 },
];

function createMonthlyBill(monthCount: number, today: CalendarDate): Sample {
  const amountMinor = 5200 + ((monthCount * 1735) % 4300);
  const dateOffset = -6 - 30 * monthCount;
  const billedDate = addCalendarDays(today, dateOffset - 20);
  return {
    title: `Electricity, ${createFormatters('en-GB').formatDate(billedDate, 'monthLong')}`,
    sender: 'Brightwell Energy',
    type: 'invoice',
    binder: 'Utilities',
    dateOffset,
    amountMinor,
  };
}

function toValues(sample: Sample, binder: Binder, today: CalendarDate) {
  const toDate = (offset?: number) => (offset === undefined ? null : addCalendarDays(today, offset));
  return {
    title: sample.title,
    type: sample.type,
    sender: sample.sender,
    docDate: toDate(sample.dateOffset),
    amount: sample.amountMinor === undefined ? null : { amountMinor: sample.amountMinor, currency: 'GBP' },
    dueDate: toDate(sample.dueOffset),
    expiryDate: toDate(sample.expiryOffset),
    isPaid: sample.isPaid ?? false,
    binder,
  };
}

function toLetter({
  title,
  type,
  sender,
  docDate,
  amount,
  dueDate,
  expiryDate,
  binder,
}: ReturnType<typeof toValues>): Letter {
  const { formatDate, formatMoney } = createFormatters('en-GB');
  const rows: Letter['rows'] = [title, ['Account number', '4471 0932']];
  if (docDate) rows.push(['Date', formatDate(docDate, 'long')]);
  if (amount) rows.push(['Total', formatMoney(amount)]);
  if (dueDate) rows.push(['Payment due', formatDate(dueDate, 'long')]);
  if (expiryDate) rows.push(['Valid until', formatDate(expiryDate, 'long')]);
  rows.push(`Thank you for choosing ${sender}.`, 'Please keep this letter for your records.');
  const colour = LETTERHEAD_COLOURS[sender] ?? binder.colour;
  return { sender, heading: DOCUMENT_TYPE_LABELS[type], colour, rows, pageCount: dueDate ? 2 : 1 };
}

/** Stores an invented household, dated relative to today. */
export function seedSampleHousehold(services: Services, documentCount = 14): Promise<void> {
  return withArchive(services, async (archive) => {
    const binders: Binder[] = [];
    for (const input of BINDERS) binders.push(await createBinder(archive, { ...input, parentId: null }));
    const samples = Array.from(
      { length: documentCount },
      (_, index) =>
        RECENT_SAMPLES[index] ?? createMonthlyBill(index - RECENT_SAMPLES.length + 1, getToday(archive)),
    );
    for (const sample of samples.reverse()) {
      const binder = binders.find(({ name }) => name === sample.binder);
      if (!binder) throw new Error(`BINDERS has no binder named ${sample.binder}`);
      const values = toValues(sample, binder, getToday(archive));
      await addDocument(archive, await createLetterPdf(toLetter(values)), values);
    }
  });
}
