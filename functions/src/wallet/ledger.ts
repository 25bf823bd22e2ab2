import {
  appendLedgerEntry,
  walletSchema,
  type LedgerChange,
} from '@arzi/domain';
import type { Transaction } from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import type { Context } from '../core/context';
import { isWriteConflict } from '../core/firestoreErrors';
import { readRecord } from '../core/records';

const RETRY_OPTIONS = {
  retries: 40,
  minTimeout: 20,
  factor: 1.5,
  maxTimeout: 800,
  randomize: true,
};

/**
 * Adds the next entry and the new balance to `transaction`. The wallet is read outside it, because
 * concurrent transactions that lock one document wait on each other until they fail. The entry's
 * id is its sequence, so of two commits that read the same balance only one succeeds.
 */
export async function writeLedgerEntry(
  { firestore, now }: Context,
  transaction: Transaction,
  change: LedgerChange,
): Promise<void> {
  const path = `wallets/${change.walletUid}`;
  const { wallet, entry } = appendLedgerEntry(
    await readRecord({ firestore }, path, walletSchema),
    change,
    now,
  );
  transaction.create(firestore.doc(`${path}/ledger/${entry.sequence}`), entry);
  transaction.set(firestore.doc(path), wallet);
}

/** Repeats a transaction that called `writeLedgerEntry` and lost the race for its sequence. */
export async function retryLedgerConflicts(
  runTransaction: () => Promise<unknown>,
): Promise<void> {
  await pRetry(runTransaction, {
    ...RETRY_OPTIONS,
    shouldRetry: ({ error }) => isWriteConflict(error),
  });
}
