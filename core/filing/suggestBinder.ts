import { listBinders } from '@/core/binders/binderQueries';
import type { BinderChoice, ReviewValues } from '@/core/capture/draft';
import type { SqlExecutor } from '@/core/database/Database';
import type { Topic } from '@/core/extraction/extraction';
import { findTopic, getTypeTopic } from '@/core/extraction/fields/topic';
import { toSenderKey } from '@/core/extraction/senderKey';
import { analyzeText, hasKeyword } from '@/core/extraction/text/keywords';
import type { Binder } from '@/models/binder';
import type { Document } from '@/models/document';
import { BINDER_BY_TOPIC, BINDER_BY_TYPE } from './binderPresets';

/** A binder's topic is judged by this many of its latest documents. */
const SAMPLE_DOCUMENT_COUNT = 8;

export interface BinderSuggestion {
  binder: BinderChoice;
  confidence: number;
}

interface FilingInput extends Pick<ReviewValues, 'sender' | 'type'> {
  topic: Topic | null;
}

/** Returns the binder of the sender's rule, or else of the sender's latest document. */
async function getSenderBinderId(executor: SqlExecutor, sender: string | null) {
  const senderKey = sender === null ? null : toSenderKey(sender);
  const [row] = await executor.query<{ binderId: string | null }>(
    `SELECT coalesce(
       (SELECT binderId FROM sender_rules WHERE senderKey = ?),
       (SELECT binderId FROM documents WHERE senderKey = ? ORDER BY createdAt DESC LIMIT 1)
     ) AS binderId`,
    [senderKey, senderKey],
  );
  return row?.binderId;
}

/** Returns a binder in which most of the latest documents have `topic`. */
async function findBinderByContents(executor: SqlExecutor, binders: Binder[], topic: Topic) {
  const documents = await executor.query<Pick<Document, 'binderId' | 'title' | 'sender' | 'type'>>(
    `SELECT binderId, title, sender, type FROM binders JOIN documents ON documents.rowNumber IN (
       SELECT rowNumber FROM documents WHERE binderId = binders.id ORDER BY sortDate DESC LIMIT ?
     )`,
    [SAMPLE_DOCUMENT_COUNT],
  );
  const balances = new Map<string, number>();
  for (const { binderId, title, sender, type } of documents) {
    const isMatch = (getTypeTopic(type) ?? findTopic([analyzeText(`${title} ${sender ?? ''}`)], 1)) === topic;
    balances.set(binderId, (balances.get(binderId) ?? 0) + (isMatch ? 1 : -1));
  }
  return binders.find(({ id }) => (balances.get(id) ?? 0) > 0);
}

function findBinderNamedLike(binders: Binder[], preset: BinderChoice): Binder | undefined {
  return binders.find(({ name }) => name.toLowerCase() === preset.name.toLowerCase());
}

async function findTopicBinder(executor: SqlExecutor, binders: Binder[], topic: Topic) {
  return (
    findBinderNamedLike(binders, BINDER_BY_TOPIC[topic]) ??
    binders.find(({ name }) => hasKeyword(analyzeText(name), 'topic', topic)) ??
    (await findBinderByContents(executor, binders, topic))
  );
}

/**
 * Suggests, in order: the sender's binder; a binder that matches the topic or is named after the type; a new
 * binder for the topic; the most recently used binder, marked for checking; a new binder named after the type.
 */
export async function suggestBinder(
  executor: SqlExecutor,
  { sender, type, topic }: FilingInput,
): Promise<BinderSuggestion> {
  const binders = await listBinders(executor);
  const senderBinderId = await getSenderBinderId(executor, sender);
  const senderBinder = binders.find(({ id }) => id === senderBinderId);
  if (senderBinder) return { binder: senderBinder, confidence: 0.95 };

  const typePreset = BINDER_BY_TYPE[type ?? 'other'];
  const matchingBinder =
    (topic && (await findTopicBinder(executor, binders, topic))) ?? findBinderNamedLike(binders, typePreset);
  if (matchingBinder) return { binder: matchingBinder, confidence: 0.85 };
  if (topic) {
    const preset = BINDER_BY_TOPIC[topic];
    return {
      binder: { ...preset, leadDays: Math.max(preset.leadDays, typePreset.leadDays) },
      confidence: 0.8,
    };
  }

  const [latest] = await executor.query<Pick<Document, 'binderId'>>(
    'SELECT binderId FROM documents ORDER BY createdAt DESC LIMIT 1',
  );
  const latestBinder = binders.find(({ id }) => id === latest?.binderId) ?? binders.at(-1);
  return latestBinder ? { binder: latestBinder, confidence: 0.5 } : { binder: typePreset, confidence: 0.8 };
}
