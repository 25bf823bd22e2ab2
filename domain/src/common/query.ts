type QueryOperator =
  | '=='
  | 'in'
  | 'array-contains'
  | 'array-contains-any'
  | '<'
  | '<='
  | '>'
  | '>=';
export type QueryFilter = readonly [
  field: string,
  operator: QueryOperator,
  value: unknown,
];
type QueryOrder = readonly [field: string, direction: 'asc' | 'desc'];

/**
 * A Firestore query as data. The emulator does not enforce indexes, so every query is
 * declared by a `create…Query` function that tests check against firestore.indexes.json.
 */
export interface QuerySpec {
  /** A collection path, or a collection id when `isCollectionGroup` is set. */
  collection: string;
  isCollectionGroup?: boolean;
  filters?: readonly QueryFilter[];
  orderBy?: readonly QueryOrder[];
}

/** The documents that a list loads at a time. */
export const DEFAULT_PAGE_SIZE = 20;

/** Matches the documents whose `field` starts with `prefix`. */
export function createPrefixFilters(
  field: string,
  prefix: string,
): QueryFilter[] {
  return [
    [field, '>=', prefix],
    [field, '<', `${prefix}\uf8ff`],
  ];
}
