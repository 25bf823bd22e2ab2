import fc from 'fast-check';
import {
  appendLedgerEntry,
  parseTopUpAmount,
  summarizeStatement,
} from './wallet';

const NOW = new Date('2027-01-11T19:00:00.000Z');

function append(wallet, [kind, amountPaise]) {
  const change = {
    walletUid: 'operator',
    kind,
    payment: { id: 'payment', tenantId: 'mh', amountPaise },
    applicationNumber: null,
    timeZone: 'Asia/Kolkata',
  };
  return appendLedgerEntry(wallet, change, NOW);
}

/** Applies each change that the wallet accepts. The entries are newest first. */
function applyChanges(changes) {
  let wallet = null;
  const entries = [];
  for (const change of changes) {
    if (change[0] === 'debit' && change[1] > (wallet?.balancePaise ?? 0)) {
      expect(() => append(wallet, change)).toThrow(/exceeds balancePaise/);
    } else {
      const result = append(wallet, change);
      wallet = result.wallet;
      entries.unshift(result.entry);
    }
  }
  return { wallet, entries };
}

test('the ledger sums to the balance, and an overdraft is refused', () => {
  const changeArbitrary = fc.tuple(
    fc.constantFrom('topUp', 'debit', 'debit', 'reversal'),
    fc.integer({ min: 1, max: 100_000 }),
  );
  fc.assert(
    fc.property(fc.array(changeArbitrary), changes => {
      const { wallet, entries } = applyChanges(changes);
      expect(entries.reduce((sum, entry) => sum + entry.amountPaise, 0)).toBe(
        wallet?.balancePaise ?? 0,
      );
    }),
    { seed: 1 },
  );
});

test("an entry is dated in the tenant's time zone", () => {
  expect(append(null, ['topUp', 100]).entry.on).toBe('2027-01-12');
});

test("a statement opens with the balance before the day's first entry", () => {
  const { entries } = applyChanges([
    ['topUp', 1000],
    ['debit', 300],
    ['reversal', 300],
    ['topUp', 50],
  ]);
  expect(summarizeStatement(entries.slice(0, 3))).toEqual({
    openingPaise: 1000,
    topUpPaise: 50,
    debitPaise: -300,
    reversalPaise: 300,
    closingPaise: 1050,
  });
});

test.each([
  ['₹ 1,000', 100_000],
  ['५००.१०', 50_010],
  ['99', null],
  ['1,00,001', null],
  ['many', null],
])('the top-up amount %s reads as %s', (text, expectedPaise) => {
  expect(parseTopUpAmount(text)).toBe(expectedPaise);
});
