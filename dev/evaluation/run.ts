import { createInterface } from 'node:readline';
import { getUserMessage } from '@/core/errors';
import { createExtractionEvaluator } from './extraction';
import type { Evaluator } from './evaluator';
import { createQueryEvaluator } from './query';
import { createSearchEvaluator } from './search';

const EVALUATORS: Record<string, () => Evaluator> = {
  extraction: createExtractionEvaluator,
  query: createQueryEvaluator,
  search: createSearchEvaluator,
};

/** Reads one JSON request per line from standard input and prints one JSON response per line. */
async function evaluateRequests(mode = ''): Promise<void> {
  const evaluator = EVALUATORS[mode]?.();
  if (!evaluator)
    throw new RangeError(`mode must be one of ${Object.keys(EVALUATORS).join(', ')}, received "${mode}"`);
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() === '') continue;
    try {
      console.log(JSON.stringify(await evaluator.evaluate(JSON.parse(line))));
    } catch (error) {
      console.log(JSON.stringify({ error: getUserMessage(error, String(error)) }));
    }
  }
  await evaluator.close?.();
}

void evaluateRequests(process.argv[2]);
