import { deriveIndicators } from './analytics';

test('a withdrawal is no part of the on-time share', () => {
  const totals = { disposed: 5, approved: 3, rejected: 1, decidedOnTime: 3 };

  expect(deriveIndicators(totals).onTimeShare).toBe(0.75);
});

test('a range with no decisions or ratings has no averages', () => {
  expect(deriveIndicators({ received: 2 })).toMatchObject({
    onTimeShare: null,
    averageDecisionDays: null,
    averageRating: null,
  });
});
