import fc from 'fast-check';

const SAMPLE_COUNT = 5000;
const RESOLUTION = 1_000_000;

/** Choices that depend only on `seed` and on the order of the calls. */
export function createRandom(seed: number) {
  const samples = fc.sample(fc.noBias(fc.nat(RESOLUTION - 1)), { seed, numRuns: SAMPLE_COUNT });
  let index = 0;
  const getFraction = () => samples[index++ % SAMPLE_COUNT]! / RESOLUTION;
  return {
    isChosen: (probability: number) => getFraction() < probability,
    getInteger: (limit: number) => Math.floor(getFraction() * limit),
    pickItem: <Item>(items: Item[]): Item => items[Math.floor(getFraction() * items.length)]!,
  };
}
