import fc from 'fast-check';
import { applyReport } from './settlement';
import { getNextCheckAt, isWithinPollingPeriod } from './payment';

const MINUTE_MS = 60_000;
const START_TIME = '2027-01-11T05:00:00.000Z';
const ORDER = { gatewayRef: 'TXN1', amountPaise: 6900 };
const PAYMENT = {
  ...ORDER,
  id: 'payment',
  status: 'initiated',
  at: START_TIME,
  updatedAt: START_TIME,
};

const getTimeAfter = minuteCount =>
  new Date(Date.parse(START_TIME) + minuteCount * MINUTE_MS);

function applyStatuses(statuses) {
  return statuses.reduce(
    (payment, status) =>
      applyReport(
        payment,
        { ...ORDER, paymentId: PAYMENT.id, status },
        getTimeAfter(1),
      ),
    PAYMENT,
  ).status;
}

test('the order and repetition of reports do not change the result', () => {
  const statusArbitrary = fc.constantFrom(
    'initiated',
    'pending',
    'failed',
    'success',
  );
  fc.assert(
    fc.property(fc.array(statusArbitrary), statuses => {
      expect(applyStatuses([...statuses, ...statuses].reverse())).toBe(
        applyStatuses(statuses),
      );
    }),
    { seed: 1 },
  );
});

test('a failure does not undo a capture', () => {
  expect(applyStatuses(['success', 'failed'])).toBe('success');
});

test('an open payment is polled for 15 minutes', () => {
  expect(isWithinPollingPeriod(PAYMENT, getTimeAfter(14.9))).toBe(true);
  expect(isWithinPollingPeriod(PAYMENT, getTimeAfter(15))).toBe(false);
});

test.each([
  [0, 2],
  [60, 75],
  [14_400, 14_760],
])(
  'a payment that is %i minutes old is next checked at minute %i',
  (age, expected) => {
    expect(getNextCheckAt(PAYMENT, getTimeAfter(age))).toBe(
      getTimeAfter(expected).toISOString(),
    );
  },
);
