import { simulateSeed } from './simulateSeed';

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

test.each(SEEDS)('phones converge with nothing lost or resurrected for seed %i', async (seed) => {
  await expect(simulateSeed(seed)).resolves.toBeUndefined();
});
