import type { DocumentType } from '@/models/document';
import type { Topic } from '../extraction';
import { getKeywords, type AnalyzedText } from '../text/keywords';
import { foldText } from '../text/tokens';

const TOPIC_BY_TYPE: Partial<Record<DocumentType, Topic>> = { policy: 'insurance', warranty: 'warranties' };

/** Returns the topic that `type` implies whatever the text is about. */
export function getTypeTopic(type: DocumentType | null): Topic | null {
  return (type && TOPIC_BY_TYPE[type]) ?? null;
}

/** Returns the topic with the most distinct keywords in `texts`, if it has `minKeywordCount` and no equal. */
export function findTopic(texts: AnalyzedText[], minKeywordCount: number): Topic | null {
  const wordsByTopic = new Map<Topic, Set<string>>();
  for (const source of texts)
    for (const { kind, start, end } of getKeywords(source, 'topic'))
      wordsByTopic.set(
        kind,
        (wordsByTopic.get(kind) ?? new Set<string>()).add(foldText(source.text.slice(start, end))),
      );
  const [best, second] = [...wordsByTopic].sort(([, first], [, other]) => other.size - first.size);
  return best && best[1].size >= minKeywordCount && best[1].size > (second?.[1].size ?? 0) ? best[0] : null;
}
