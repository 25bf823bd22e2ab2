import { ArziError, type QuerySpec } from '@arzi/domain';
import type {
  DocumentSnapshot,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { Server } from './context';

/** Reads go through `transaction` when it is set. */
export interface Reader extends Pick<Server, 'firestore'> {
  transaction?: Transaction;
}

export function parseSnapshot<Schema extends z.ZodType>(
  snapshot: DocumentSnapshot,
  schema: Schema,
): z.output<Schema> | null {
  return snapshot.exists ? schema.parse(snapshot.data()) : null;
}

export async function readRecord<Schema extends z.ZodType>(
  { firestore, transaction }: Reader,
  path: string,
  schema: Schema,
): Promise<z.output<Schema> | null> {
  const reference = firestore.doc(path);
  return parseSnapshot(
    await (transaction ? transaction.get(reference) : reference.get()),
    schema,
  );
}

export async function requireRecord<Schema extends z.ZodType>(
  reader: Reader,
  path: string,
  schema: Schema,
): Promise<z.output<Schema>> {
  const record = await readRecord(reader, path, schema);
  if (record === null) {
    throw new ArziError('not-found', `Document ${path} does not exist`);
  }
  return record;
}

export function buildQuery({ firestore }: Reader, spec: QuerySpec): Query {
  let query: Query = spec.isCollectionGroup
    ? firestore.collectionGroup(spec.collection)
    : firestore.collection(spec.collection);
  for (const [field, operator, value] of spec.filters ?? []) {
    query = query.where(field, operator, value);
  }
  for (const [field, direction] of spec.orderBy ?? []) {
    query = query.orderBy(field, direction);
  }
  return query;
}

export async function listRecords<Schema extends z.ZodType>(
  reader: Reader,
  spec: QuerySpec,
  schema: Schema,
  limit?: number,
): Promise<z.output<Schema>[]> {
  const unlimitedQuery = buildQuery(reader, spec);
  const query =
    limit === undefined ? unlimitedQuery : unlimitedQuery.limit(limit);
  const snapshot = await (reader.transaction
    ? reader.transaction.get(query)
    : query.get());
  return snapshot.docs.map(document => schema.parse(document.data()));
}

export async function countRecords(
  reader: Reader,
  spec: QuerySpec,
): Promise<number> {
  return (await buildQuery(reader, spec).count().get()).data().count;
}

/** Yields every match, one page in memory at a time. */
export async function* iteratePages(
  reader: Reader,
  spec: QuerySpec,
  pageSize = 200,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  const query = buildQuery(reader, spec).limit(pageSize);
  let page = (await query.get()).docs;
  while (page.length > 0) {
    yield page;
    page =
      page.length < pageSize
        ? []
        : (await query.startAfter(page.at(-1)).get()).docs;
  }
}

export async function* iterateDocuments(
  reader: Reader,
  spec: QuerySpec,
): AsyncGenerator<QueryDocumentSnapshot> {
  for await (const page of iteratePages(reader, spec)) {
    yield* page;
  }
}
