import { z } from 'zod';
import { getCalendarDate } from '../common/calendar';
import { ArziError } from '../common/errors';
import { convertRupeesToPaise } from '../common/money';
import {
  FORMAT_VERSION,
  calendarDateSchema,
  formatVersionSchema,
  idSchema,
  instantSchema,
  paiseSchema,
} from '../common/primitives';
import type { QuerySpec } from '../common/query';
import { parseTypedNumber } from '../forms';
import type { Application } from '../model/application';
import { tenantIdSchema } from '../model/catalogue';
import type { Payment } from './payment';

export const MIN_TOP_UP_PAISE = convertRupeesToPaise(100);
export const MAX_TOP_UP_PAISE = convertRupeesToPaise(100_000);
export const topUpAmountSchema = z
  .int()
  .min(MIN_TOP_UP_PAISE)
  .max(MAX_TOP_UP_PAISE);

/** Reads rupees as people type them, and returns paise. Null when unreadable or out of range. */
export function parseTopUpAmount(text: string): number | null {
  const rupees = parseTypedNumber(text);
  return rupees === null
    ? null
    : (topUpAmountSchema.safeParse(convertRupeesToPaise(rupees)).data ?? null);
}

/** `wallets/{uid}`: the sum of an operator's ledger. It exists from the first top-up. */
export const walletSchema = z.object({
  formatVersion: formatVersionSchema,
  uid: idSchema,
  tenantId: tenantIdSchema,
  balancePaise: paiseSchema,
  entryCount: z.int().nonnegative(),
});
type Wallet = z.infer<typeof walletSchema>;

/** `wallets/{uid}/ledger/{sequence}`. An entry is never changed or deleted. */
export const ledgerEntrySchema = z.object({
  formatVersion: formatVersionSchema,
  tenantId: tenantIdSchema,
  /** Position in the ledger, from 1. */
  sequence: z.int().positive(),
  kind: z.enum(['topUp', 'debit', 'reversal']),
  /** Negative for a debit. */
  amountPaise: z.int(),
  /** The balance after this entry. */
  balancePaise: paiseSchema,
  paymentId: idSchema,
  /** Null for a top-up. */
  applicationNumber: z.string().nullable(),
  at: instantSchema,
  /** The date of `at` in the tenant's time zone. */
  on: calendarDateSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export interface LedgerChange {
  walletUid: string;
  kind: LedgerEntry['kind'];
  payment: Pick<Payment, 'id' | 'tenantId' | 'amountPaise'>;
  applicationNumber: string | null;
  timeZone: string;
}

/** Returns the next entry and the wallet after it. Throws rather than overdraw. */
export function appendLedgerEntry(
  wallet: Wallet | null,
  { walletUid, kind, payment, applicationNumber, timeZone }: LedgerChange,
  now: Date,
): { wallet: Wallet; entry: LedgerEntry } {
  const { balancePaise: previousBalancePaise = 0, entryCount = 0 } =
    wallet ?? {};
  const amountPaise = payment.amountPaise * (kind === 'debit' ? -1 : 1);
  const balancePaise = previousBalancePaise + amountPaise;
  if (balancePaise < 0) {
    throw new ArziError(
      'insufficient-balance',
      `amountPaise ${payment.amountPaise} exceeds balancePaise ${previousBalancePaise}`,
    );
  }
  const sharedFields = {
    formatVersion: FORMAT_VERSION,
    tenantId: payment.tenantId,
    balancePaise,
  } as const;
  return {
    wallet: { ...sharedFields, uid: walletUid, entryCount: entryCount + 1 },
    entry: {
      ...sharedFields,
      sequence: entryCount + 1,
      kind,
      amountPaise,
      paymentId: payment.id,
      applicationNumber,
      at: now.toISOString(),
      on: getCalendarDate(now, timeZone),
    },
  };
}

/** A wallet debit is reversed when the application is withdrawn before its first step is complete. */
export function isDebitReversible(application: Application): boolean {
  return (
    application.status === 'withdrawn' &&
    application.paymentStatus === 'success' &&
    application.completedStepIds.length === 0
  );
}

/** The totals of one day's `entries`, newest first. Null for a day without entries. */
export function summarizeStatement(entries: LedgerEntry[]) {
  const [newestEntry] = entries;
  if (newestEntry === undefined) {
    return null;
  }
  const sumAmounts = (kind: LedgerEntry['kind']) =>
    entries
      .filter(entry => entry.kind === kind)
      .reduce((sum, entry) => sum + entry.amountPaise, 0);
  const topUpPaise = sumAmounts('topUp');
  const debitPaise = sumAmounts('debit');
  const reversalPaise = sumAmounts('reversal');
  const closingPaise = newestEntry.balancePaise;
  return {
    openingPaise: closingPaise - topUpPaise - debitPaise - reversalPaise,
    topUpPaise,
    debitPaise,
    reversalPaise,
    closingPaise,
  };
}

export function createStatementQuery(uid: string, date: string): QuerySpec {
  return {
    collection: `wallets/${uid}/ledger`,
    filters: [['on', '==', date]],
    orderBy: [['sequence', 'desc']],
  };
}
