import { getTimestamp, type Archive } from '@/core/archive/Archive';
import { insertBinder } from '@/core/binders/createBinder';
import type { SqlExecutor, Transaction } from '@/core/database/Database';
import { insertRow, updateRow } from '@/core/database/rows';
import { learnSenderRule } from '@/core/filing/senderRules';
import type { RowValues } from '@/core/records/record';
import { BINDER_COLOURS, type Binder } from '@/models/binder';
import { getBinderPath, getDescendantBinders } from '@/models/binderTree';
import { TRACKED_COLUMNS, type History, type TrackedTable } from './History';
import type { Random } from './Random';
import { createDeadlineRow, createDocumentRow, createPageRow } from './sampleRows';

export interface ActionContext {
  archive: Archive;
  random: Random;
  history: History;
}

type UserAction = (context: ActionContext) => Promise<unknown>;
type Row = RowValues & { id: string };

async function pickRow({ random }: ActionContext, executor: SqlExecutor, source: string) {
  return random.pickItem(await executor.query<Row>(`SELECT * FROM ${source} ORDER BY id`));
}

/** Returns an action that runs `operation` on a random row of `source`, if there is one, in one transaction. */
function createRowAction(
  source: string,
  operation: (context: ActionContext, transaction: Transaction, row: Row) => Promise<unknown>,
): UserAction {
  return async (context) => {
    await context.archive.database.write(async (transaction) => {
      const row = await pickRow(context, transaction, source);
      if (row) await operation(context, transaction, row);
    });
    await context.archive.attachments.deleteReleasedFiles();
  };
}

async function insertTrackedRow(
  { history }: ActionContext,
  transaction: Transaction,
  table: TrackedTable,
  row: { id: string },
) {
  await insertRow(transaction, table, row);
  history.recordInsert(table, row);
}

export const addBinder: UserAction = ({ archive, history }) =>
  archive.database.write(async (transaction) => {
    const input = {
      name: 'Binder',
      colour: BINDER_COLOURS.blue,
      icon: 'folder',
      parentId: null,
      leadDays: 7,
    } as const;
    history.recordInsert('binders', await insertBinder(archive, transaction, input));
  });

/** Some documents share the file of another, as the parts of a split PDF do. */
export const addDocument: UserAction = async (context) => {
  const { archive, random } = context;
  const newPage = await createPageRow(archive, '');
  await createRowAction('binders', async (_context, transaction, binder) => {
    const document = createDocumentRow(archive, binder.id, 'Document');
    const sharedPage = random.getBoolean(0.25) ? await pickRow(context, transaction, 'pages') : undefined;
    const page = { ...newPage, documentId: document.id, filePath: sharedPage?.filePath ?? newPage.filePath };
    await insertTrackedRow(context, transaction, 'documents', document);
    await insertTrackedRow(context, transaction, 'pages', page);
    await insertTrackedRow(context, transaction, 'deadlines', createDeadlineRow(archive, document.id));
  })(context);
  await archive.attachments.discard([newPage.filePath, newPage.thumbnailPath]);
};

const signPage: UserAction = async (context) => {
  const newPage = await createPageRow(context.archive, '');
  await createRowAction('current_pages', (_context, transaction, { id, documentId }) => {
    const page = { ...newPage, documentId, signedFromPageId: id };
    return insertTrackedRow(context, transaction, 'pages', page);
  })(context);
  await context.archive.attachments.discard([newPage.filePath, newPage.thumbnailPath]);
};

const addSignature: UserAction = (context) =>
  context.archive.database.write((transaction) => {
    const id = context.archive.services.crypto.createUuid();
    const signature = {
      id,
      name: 'Signature',
      strokesSvg: 'M0 0L1 1',
      createdAt: getTimestamp(context.archive),
    };
    return insertTrackedRow(context, transaction, 'signatures', signature);
  });

/** The currency follows the parity of the amount, which shows whether the two merged as one value. */
export function getExpectedCurrency(amountMinor: number): string {
  return amountMinor % 2 === 0 ? 'GBP' : 'EUR';
}

function createEditAction(table: Exclude<TrackedTable, 'pages'>): UserAction {
  return createRowAction(table, async ({ history, random }, transaction, row) => {
    const column = random.pickItem(TRACKED_COLUMNS[table]) ?? '';
    const number = 10_000 + history.createUniqueValue();
    const value = typeof row[column] === 'number' ? number : `Edit ${number}`;
    const currency = column === 'amountMinor' ? { currency: getExpectedCurrency(number) } : {};
    await updateRow(transaction, table, row.id, { [column]: value, ...currency });
    history.recordUpdate(row.id, column, row[column], value);
  });
}

function createDeleteAction(table: string, condition = 'TRUE'): UserAction {
  return createRowAction(`${table} WHERE ${condition}`, async ({ history }, transaction, { id }) => {
    await transaction.query(`DELETE FROM ${table} WHERE id = ?`, [id]);
    history.recordDelete(id);
  });
}

const moveDocument = createRowAction('documents', async (context, transaction, { id }) =>
  updateRow(transaction, 'documents', id, { binderId: (await pickRow(context, transaction, 'binders'))?.id }),
);

const moveBinder = createRowAction('binders', async ({ random }, transaction, { id }) => {
  const binders = await transaction.query<Binder>('SELECT * FROM binders ORDER BY id');
  const parentId = random.pickItem([null, ...binders])?.id ?? null;
  if (parentId === id || getDescendantBinders(binders, id).some((binder) => binder.id === parentId)) return;
  const moved = binders.map((binder) => (binder.id === id ? { ...binder, parentId } : binder));
  if (moved.every((binder) => getBinderPath(moved, binder.id).length <= 3)) {
    await updateRow(transaction, 'binders', id, { parentId });
  }
});

const learnRule = createRowAction('binders', ({ archive, random }, transaction, { id }) => {
  const sender = `sender${random.getInteger(2)}`;
  return learnSenderRule(archive, transaction, { sender, senderKey: sender, binderId: id, type: 'invoice' });
});

const EMPTY_BINDER =
  'documentCount = 0 AND id NOT IN (SELECT parentId FROM binders WHERE parentId IS NOT NULL)';
const editDocument = createEditAction('documents');
const deleteBinder = createDeleteAction('binders', EMPTY_BINDER);

/** A repeated entry is more likely. */
export const USER_ACTIONS: UserAction[] = [
  ...[addBinder, createEditAction('binders'), moveBinder, moveBinder, moveBinder, deleteBinder, deleteBinder],
  ...[
    addDocument,
    addDocument,
    editDocument,
    editDocument,
    editDocument,
    editDocument,
    moveDocument,
    moveDocument,
  ],
  ...[createDeleteAction('documents'), signPage, createDeleteAction('pages', 'signedFromPageId IS NOT NULL')],
  ...[createEditAction('deadlines'), createDeleteAction('deadlines')],
  ...[addSignature, createEditAction('signatures'), createDeleteAction('signatures')],
  ...[learnRule, learnRule, createDeleteAction('sender_rules')],
];
