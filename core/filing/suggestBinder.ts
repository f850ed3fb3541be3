import { listBinders } from '@/core/binders/binderQueries';
import type { BinderChoice, ReviewValues } from '@/core/capture/draft';
import type { SqlExecutor } from '@/core/database/Database';
import { toSenderKey } from '@/core/extraction/senderKey';
import { BINDER_COLOURS, DEFAULT_LEAD_DAYS } from '@/models/binder';
import type { DocumentType } from '@/models/document';

const LONG_LEAD_DAYS = 30;

const BINDER_BY_TYPE: Record<DocumentType, Omit<BinderChoice, 'id'>> = {
  invoice: { name: 'Bills', colour: BINDER_COLOURS.blue, icon: 'wallet', leadDays: DEFAULT_LEAD_DAYS },
  receipt: { name: 'Receipts', colour: BINDER_COLOURS.lime, icon: 'receipt', leadDays: DEFAULT_LEAD_DAYS },
  policy: { name: 'Insurance', colour: BINDER_COLOURS.teal, icon: 'shield', leadDays: LONG_LEAD_DAYS },
  warranty: { name: 'Warranties', colour: BINDER_COLOURS.orange, icon: 'wrench', leadDays: LONG_LEAD_DAYS },
  contract: {
    name: 'Contracts',
    colour: BINDER_COLOURS.navy,
    icon: 'file-pen-line',
    leadDays: LONG_LEAD_DAYS,
  },
  certificate: {
    name: 'Certificates',
    colour: BINDER_COLOURS.purple,
    icon: 'award',
    leadDays: DEFAULT_LEAD_DAYS,
  },
  other: { name: 'Documents', colour: BINDER_COLOURS.grey, icon: 'folder', leadDays: DEFAULT_LEAD_DAYS },
};

export interface BinderSuggestion {
  binder: BinderChoice;
  confidence: number;
}

export async function suggestBinder(
  executor: SqlExecutor,
  { sender, type }: Pick<ReviewValues, 'sender' | 'type'>,
): Promise<BinderSuggestion> {
  const binders = await listBinders(executor);
  const senderKey = sender === null ? null : toSenderKey(sender);
  const [row] = await executor.query<{ senderBinderId: string | null; latestBinderId: string | null }>(
    `SELECT coalesce(
         (SELECT binderId FROM sender_rules WHERE senderKey = ?),
         (SELECT binderId FROM documents WHERE senderKey = ? ORDER BY createdAt DESC LIMIT 1)
       ) AS senderBinderId,
       (SELECT binderId FROM documents ORDER BY createdAt DESC LIMIT 1) AS latestBinderId`,
    [senderKey, senderKey],
  );
  const senderBinder = binders.find(({ id }) => id === row?.senderBinderId);
  if (senderBinder) return { binder: senderBinder, confidence: 0.95 };
  const latestBinder = binders.find(({ id }) => id === row?.latestBinderId) ?? binders.at(-1);
  if (latestBinder) return { binder: latestBinder, confidence: 0.5 };
  return { binder: { id: null, ...BINDER_BY_TYPE[type ?? 'other'] }, confidence: 0.8 };
}
