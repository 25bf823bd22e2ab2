import {
  countAttemptsLeft,
  findBlockEnd,
  removeExpiredAttempts,
} from './attempts';

const counters = [{ key: 'account', limit: 3 }];
const getTime = hour => new Date(Date.UTC(2027, 0, 11, hour));
const createAttempts = (hours, status = 'mismatched') =>
  hours.map(hour => ({
    id: `attempt${hour}`,
    counterKeys: ['account'],
    status,
    at: getTime(hour).toISOString(),
  }));

test('a block ends 24 hours after the third mismatch, not the first', () => {
  expect(findBlockEnd(createAttempts([0, 1, 20]), counters, getTime(30))).toBe(
    getTime(44).toISOString(),
  );
});

test('three mismatches over more than 24 hours do not block', () => {
  expect(
    findBlockEnd(createAttempts([0, 12, 25]), counters, getTime(25)),
  ).toBeNull();
});

test('every attempt is available again when a block ends', () => {
  expect(
    countAttemptsLeft(createAttempts([0, 1, 20]), counters, getTime(44)),
  ).toBe(3);
});

test('pending attempts do not block', () => {
  expect(
    findBlockEnd(createAttempts([0, 0, 0], 'pending'), counters, getTime(0)),
  ).toBeNull();
});

test('a pending attempt whose worker died is released', () => {
  expect(
    removeExpiredAttempts(createAttempts([0], 'pending'), getTime(1)),
  ).toEqual([]);
});
