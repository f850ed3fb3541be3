import { z } from 'zod';
import { parseQuery } from '@/core/search/parsing/parseQuery';
import { createSenderIndex } from '@/core/search/parsing/senders';
import { selectFilters, type Period } from '@/core/search/searchQuery';
import type { Evaluator } from './evaluator';

const requestSchema = z.object({
  query: z.string(),
  today: z.iso.date(),
  knownSenders: z.array(z.string()).default([]),
});

/** A response has one period, so it spans all of the query's. */
function mergePeriods(filters: { period: Period }[]): Period | null {
  const from = filters.flatMap(({ period }) => period.from ?? []).sort();
  const to = filters.flatMap(({ period }) => period.to ?? []).sort();
  return from.length + to.length === 0 ? null : { from: from[0], to: to.at(-1) };
}

export function createQueryEvaluator(): Evaluator {
  return {
    async evaluate(rawRequest) {
      const { query: text, today, knownSenders } = requestSchema.parse(rawRequest);
      const senderIndex = createSenderIndex(knownSenders);
      const query = parseQuery(text, {
        today,
        senderIndex,
        currency: 'GBP',
        locale: 'en-GB',
        firstWeekday: 1,
      });
      const ranges = selectFilters(query, 'amount').map(({ range }) => range);
      const amount = {
        minMinor: ranges.find((range) => 'minHundredths' in range)?.minHundredths,
        maxMinor: ranges.find((range) => 'maxHundredths' in range)?.maxHundredths,
      };
      return {
        types: [...new Set(selectFilters(query, 'type').map(({ type }) => type))],
        colour: selectFilters(query, 'colour')[0]?.colour ?? null,
        period: mergePeriods(selectFilters(query, 'period')),
        duePeriod: mergePeriods(selectFilters(query, 'deadline')),
        amount: ranges.length === 0 ? null : amount,
        sender: selectFilters(query, 'sender')[0]?.sender ?? null,
        terms: query.terms,
      };
    },
  };
}
