import { parseArgs } from 'node:util';
import { createPooledDriver } from './pooledDatabase';
import { simulateSeed } from './simulateSeed';

async function runSeeds(): Promise<void> {
  const { values } = parseArgs({
    options: { first: { type: 'string', default: '1' }, count: { type: 'string', default: '10000' } },
  });
  const firstSeed = Number(values.first);
  const seedCount = Number(values.count);
  let failureCount = 0;
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    await simulateSeed(seed, createPooledDriver).catch((error: unknown) => {
      failureCount++;
      console.error(`Seed ${seed} failed:`, error instanceof Error ? error.stack : error);
    });
    if (seed % 500 === 0) console.log(`Seed ${seed}: ${failureCount} failures so far`);
  }
  console.log(`${seedCount} seeds from ${firstSeed}: ${failureCount} failures`);
  if (failureCount > 0) process.exitCode = 1;
}

void runSeeds();
