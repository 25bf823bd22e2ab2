import { fieldOverrides, indexes } from '../../firestore.indexes.json';

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains', 'array-contains-any'];

/** An index field as `name mode`, such as `status ASCENDING`. */
const describeField = field =>
  `${field.fieldPath} ${field.order ?? field.arrayConfig}`;

function describeQuery(spec, summedFields) {
  const filters = spec.filters ?? [];
  const equalityFilters = filters.filter(([, operator]) =>
    EQUALITY_OPERATORS.includes(operator),
  );
  const equalityFields = equalityFilters.map(
    ([field, operator]) =>
      `${field} ${operator.startsWith('array') ? 'CONTAINS' : 'ASCENDING'}`,
  );
  const orderBy = (spec.orderBy ?? []).filter(
    ([field]) => field !== '__name__',
  );
  // Firestore also orders by each range field, then reads each summed field, that orderBy omits.
  const rangeFields = filters
    .filter(filter => !equalityFilters.includes(filter))
    .map(([field]) => field)
    .sort();
  const implicitFields = [...new Set([...rangeFields, ...summedFields])].filter(
    field => !orderBy.some(([name]) => name === field),
  );
  const sortFields = [
    ...orderBy,
    ...implicitFields.map(field => [field, orderBy.at(-1)?.[1] ?? 'asc']),
  ].map(
    ([field, direction]) =>
      `${field} ${direction === 'asc' ? 'ASCENDING' : 'DESCENDING'}`,
  );
  return { equalityFields, sortFields };
}

function hasSingleFieldIndex(collectionId, scope, field) {
  const [fieldPath] = field.split(' ');
  const override = fieldOverrides.find(
    candidate =>
      candidate.collectionGroup === collectionId &&
      [fieldPath, fieldPath.split('.')[0], '*'].includes(candidate.fieldPath),
  );
  return override
    ? override.indexes.some(
        index =>
          index.queryScope === scope &&
          describeField({ ...index, fieldPath }) === field,
      )
    : scope === 'COLLECTION';
}

/** Firestore can merge indexes that end in the query's sort fields and together cover its equality fields. */
function isServed(spec, summedFields) {
  const collectionId = spec.collection.split('/').at(-1);
  const scope = spec.isCollectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION';
  const { equalityFields, sortFields } = describeQuery(spec, summedFields);
  const usableIndexes = [
    ...indexes
      .filter(
        index =>
          index.collectionGroup === collectionId && index.queryScope === scope,
      )
      .map(index => index.fields.map(describeField)),
    ...[...equalityFields, ...sortFields]
      .filter(field => hasSingleFieldIndex(collectionId, scope, field))
      .map(field => [field]),
  ];
  const prefixes = usableIndexes
    .filter(
      fields =>
        fields.length >= sortFields.length &&
        fields.slice(fields.length - sortFields.length).join() ===
          sortFields.join(),
    )
    .map(fields => fields.slice(0, fields.length - sortFields.length))
    .filter(prefix => prefix.every(field => equalityFields.includes(field)));
  return (
    (sortFields.length === 0 || prefixes.length > 0) &&
    equalityFields.every(field => prefixes.flat().includes(field))
  );
}

/** Fails, naming the fields of the missing index, when production Firestore would refuse `spec`. */
export function expectIndexed(spec, summedFields = []) {
  const missingIndex = isServed(spec, summedFields)
    ? null
    : { collection: spec.collection, ...describeQuery(spec, summedFields) };
  expect(missingIndex).toBeNull();
}
