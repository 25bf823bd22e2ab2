import type { ArziError, QuerySpec } from '@arzi/domain';
import {
  collection,
  collectionGroup,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  setDoc,
  where,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { z } from 'zod';
import type { Unsubscribe } from '../device/types';
import { mapErrors, toArziError } from './serviceErrors';

export interface Observer<T> {
  /** `isSynced` is false while the connection is lost. */
  onData(data: T, isSynced: boolean): void;
  /** Firestore could not be reached for a first answer. It keeps trying. */
  onUnreachable(): void;
  onError(error: ArziError): void;
}

const LISTEN_OPTIONS = { includeMetadataChanges: true };

function parseDocument<T>(snapshot: DocumentSnapshot, schema: z.ZodType<T>) {
  return snapshot.exists() ? schema.parse(snapshot.data()) : null;
}

function parseDocuments<T>(snapshot: QuerySnapshot, schema: z.ZodType<T>) {
  return snapshot.docs.map(document => schema.parse(document.data()));
}

/**
 * Until the server has answered, a `fromCache` snapshot holds only what other
 * listeners happened to load, so it must not replace the stored copy.
 */
function createListener<Snapshot extends DocumentSnapshot | QuerySnapshot, T>(
  observer: Observer<T>,
  parseSnapshot: (snapshot: Snapshot) => T,
) {
  let hasServerAnswered = false;
  return {
    next(snapshot: Snapshot) {
      const isSynced = !snapshot.metadata.fromCache;
      hasServerAnswered ||= isSynced;
      const isEmpty = 'empty' in snapshot ? snapshot.empty : !snapshot.exists();
      try {
        if (hasServerAnswered) {
          observer.onData(parseSnapshot(snapshot), isSynced);
        } else if (isEmpty) {
          observer.onUnreachable();
        }
      } catch (error) {
        observer.onError(toArziError(error));
      }
    },
    error: (error: Error) => observer.onError(toArziError(error)),
  };
}

export function createDatabaseService(firestore: Firestore) {
  function createQuery(spec: QuerySpec, maxCount?: number) {
    return query(
      spec.isCollectionGroup
        ? collectionGroup(firestore, spec.collection)
        : collection(firestore, spec.collection),
      ...(spec.filters ?? []).map(filter => where(...filter)),
      ...(spec.orderBy ?? []).map(order => orderBy(...order)),
      ...(maxCount === undefined ? [] : [limit(maxCount)]),
    );
  }

  return {
    watchDocument<T>(
      path: string,
      schema: z.ZodType<T>,
      observer: Observer<T | null>,
    ): Unsubscribe {
      return onSnapshot(
        doc(firestore, path),
        LISTEN_OPTIONS,
        createListener(observer, (snapshot: DocumentSnapshot) =>
          parseDocument(snapshot, schema),
        ),
      );
    },
    watchQuery<T>(
      spec: QuerySpec,
      schema: z.ZodType<T>,
      maxCount: number | undefined,
      observer: Observer<T[]>,
    ): Unsubscribe {
      return onSnapshot(
        createQuery(spec, maxCount),
        LISTEN_OPTIONS,
        createListener(observer, (snapshot: QuerySnapshot) =>
          parseDocuments(snapshot, schema),
        ),
      );
    },
    getDocument: <T>(path: string, schema: z.ZodType<T>) =>
      mapErrors(async () =>
        parseDocument(await getDocFromServer(doc(firestore, path)), schema),
      ),
    getDocuments: <T>(
      spec: QuerySpec,
      schema: z.ZodType<T>,
      maxCount?: number,
    ) =>
      mapErrors(async () =>
        parseDocuments(
          await getDocsFromServer(createQuery(spec, maxCount)),
          schema,
        ),
      ),
    countDocuments: (spec: QuerySpec) =>
      mapErrors(async () => {
        const snapshot = await getCountFromServer(createQuery(spec));
        return snapshot.data().count;
      }),
    /** Listeners see the change at once; offline, the promise settles on reconnection. */
    mergeDocument: (path: string, fields: DocumentData) =>
      mapErrors(() => setDoc(doc(firestore, path), fields, { merge: true })),
    /** Behaves like `mergeDocument` when offline. */
    deleteDocument: (path: string) =>
      mapErrors(() => deleteDoc(doc(firestore, path))),
    /**
     * Replaces a document in a transaction, which fails offline. `update` returns the
     * new content, null to delete it, or undefined to keep it. Resolves to the outcome.
     */
    transactDocument: <T extends DocumentData>(
      path: string,
      schema: z.ZodType<T>,
      update: (current: T | null) => T | null | undefined,
    ) =>
      mapErrors(() =>
        runTransaction(firestore, async transaction => {
          const reference = doc(firestore, path);
          const current = parseDocument(
            await transaction.get(reference),
            schema,
          );
          const next = update(current);
          if (next === undefined) {
            return current;
          }
          if (next === null) {
            transaction.delete(reference);
          } else {
            transaction.set(reference, next);
          }
          return next;
        }),
      ),
    /** The SDK has no connectivity monitor on React Native and would back off for up to a minute. */
    setNetworkEnabled: (isEnabled: boolean) =>
      isEnabled ? enableNetwork(firestore) : disableNetwork(firestore),
  };
}
