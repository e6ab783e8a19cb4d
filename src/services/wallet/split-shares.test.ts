import fc from 'fast-check';

import { calculateEqualShares } from './split-shares';

it('gives the creator 33.34 of R$100.00 among three', () => {
  expect(calculateEqualShares(10_000, 3)).toEqual([3334, 3333, 3333]);
});

it('gives the creator 14.32 of R$100.00 among seven', () => {
  expect(calculateEqualShares(10_000, 7)).toEqual([
    1432, 1428, 1428, 1428, 1428, 1428, 1428,
  ]);
});

it('returns shares that add up to the total', () => {
  fc.assert(
    fc.property(
      fc.nat(100_000_000),
      fc.integer({ min: 1, max: 50 }),
      (totalCents, shareCount) =>
        calculateEqualShares(totalCents, shareCount).reduce(
          (sum, cents) => sum + cents,
        ) === totalCents,
    ),
    { seed: 1 },
  );
});
