import {
  createExportsQuery,
  createPendencyCellQuery,
  createRangeTotalsQuery,
} from '@arzi/domain';
import { createRulesEnvironment } from '../support/createRulesEnvironment';

const today = '2027-01-11';
const scope = { departmentIds: ['mh-revenue'] };
const DOCUMENTS = {
  'dailyTotals/totals1': { departmentId: 'mh-revenue', date: today },
  'exports/own': { ...scope, requestedByUid: 'admin' },
  'exports/own/parts/1': { number: 1 },
  'exports/other': { ...scope, requestedByUid: 'formerAdmin' },
  'exports/other/parts/1': { number: 1 },
};

let rules;
beforeAll(async () => {
  rules = await createRulesEnvironment();
  await rules.store(DOCUMENTS);
});
afterAll(() => rules.stop());

function listQueryActors({ collection, filters }) {
  return rules.listAllowedActors(firestore =>
    filters
      .reduce(
        (query, filter) => query.where(...filter),
        firestore.collection(collection),
      )
      .get(),
  );
}

test.each([
  createRangeTotalsQuery(scope, { startDate: today, endDate: today }),
  createPendencyCellQuery({ scope, category: 'office', bandId: '0-7' }, today),
  createExportsQuery(scope.departmentIds),
])("only the department's administrator lists its $collection", async spec => {
  expect(await listQueryActors(spec)).toEqual(['admin']);
});

test('nobody lists totals that include a department they do not administer', async () => {
  const departmentIds = ['mh-revenue', 'mh-health'];
  const spec = createRangeTotalsQuery(
    { departmentIds },
    { startDate: today, endDate: today },
  );

  expect(await listQueryActors(spec)).toEqual([]);
});

test.each([
  ['own', ['admin']],
  ['other', []],
])(
  'only the requester lists the parts of export "%s"',
  async (exportId, expectedActors) => {
    expect(
      await listQueryActors({
        collection: `exports/${exportId}/parts`,
        filters: [],
      }),
    ).toEqual(expectedActors);
  },
);

test.each(['dailyTotals/totals1', 'exports/own', 'exports/own/parts/1'])(
  'no client writes %s',
  async path => {
    expect(
      await rules.listAllowedActors(firestore =>
        firestore.doc(path).set(DOCUMENTS[path]),
      ),
    ).toEqual([]);
  },
);
