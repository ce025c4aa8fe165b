import fc from 'fast-check';
import { calculateCharge, getAmountDueMinor, splitAmount } from './charge';

test.each([
  [-5, 1200, 15, 1, 20],
  [0, 1200, 1, 1, 20],
  [59, 1200, 15, 1, 20],
  [60, 1200, 15, 15, 300],
  [2710, 1200, 1, 46, 920],
  [2710, 1200, 5, 50, 1000],
  [2710, 1200, 15, 60, 1200],
  [3600, 1200, 15, 60, 1200],
  [3601, 1200, 1, 61, 1220],
  [60, 750, 1, 1, 13],
  [60, 749, 1, 1, 12],
  [3600, 0, 1, 60, 0],
  [86_400, 999_999, 1, 1440, 23_999_976],
  [2760, 50_000, 1, 46, 38_333],
])(
  '%i s at rateMinor=%i and roundingMinutes=%i bills %i minutes and chargeMinor=%i',
  (playedSeconds, rateMinor, roundingMinutes, billedMinutes, chargeMinor) => {
    const charge = calculateCharge({ playedMs: playedSeconds * 1000, rateMinor, roundingMinutes });

    expect(charge).toEqual({ billedMinutes, chargeMinor });
  },
);

test('the charge equals half-up rounding in exact integer arithmetic', () => {
  const minutesArbitrary = fc.integer({ min: 1, max: 1_000_000 });
  const rateArbitrary = fc.integer({ min: 0, max: 999_999 });

  fc.assert(
    fc.property(minutesArbitrary, rateArbitrary, (minutes, rateMinor) => {
      const charge = calculateCharge({ playedMs: minutes * 60_000, rateMinor, roundingMinutes: 1 });

      expect(charge.chargeMinor).toBe(Number((BigInt(minutes * rateMinor) + 30n) / 60n));
    }),
    { seed: 147, numRuns: 500 },
  );
});

test.each([
  [300, 1220],
  [0, 920],
  [-920, 0],
])('a charge of 920 with adjustmentMinor=%i leaves %i due', (adjustmentMinor, expectedMinor) => {
  expect(getAmountDueMinor({ chargeMinor: 920, adjustmentMinor })).toBe(expectedMinor);
});

test.each([
  [958, 4, [240, 240, 239, 239]],
  [1200, 2, [600, 600]],
  [2, 3, [1, 1, 0]],
  [0, 2, [0, 0]],
])('%i split by %i is %j', (amountMinor, shareCount, expectedShares) => {
  expect(splitAmount(amountMinor, shareCount)).toEqual(expectedShares);
});

test('the shares of a split sum to the amount', () => {
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 2, max: 8 }), (amountMinor, shareCount) => {
      const shares = splitAmount(amountMinor, shareCount);

      expect(shares.reduce((total, share) => total + share)).toBe(amountMinor);
    }),
    { seed: 147 },
  );
});
