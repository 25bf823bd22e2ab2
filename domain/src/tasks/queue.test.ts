import { createTaskQueueQuery, findNextTaskId } from './queue';

const CONTEXT = { queueKeys: ['key'], tenantCode: 'MH', today: '2027-01-11' };

test.each([
  ['mh-birth-2027', 'number', 'MH-BIRTH-2027'],
  [' mh birth २०२७ ०००००१२ ', 'number', 'MH-BIRTH-2027-0000012'],
  ['MH–INCOME', 'number', 'MH-INCOME'],
  ['  RAMESH  Ja', 'searchName', 'ramesh ja'],
  ['MH Traders', 'searchName', 'mh traders'],
  ['24 Hour Store', 'searchName', '24 hour store'],
  ['दर्\u200dया', 'searchName', 'दर्या'],
])('searches for "%s" in %s', (searchText, field, prefix) => {
  expect(
    createTaskQueueQuery(CONTEXT, { scope: 'own', searchText }).filters,
  ).toContainEqual([field, '>=', prefix]);
});

test('treats blank search text as no search', () => {
  expect(
    createTaskQueueQuery(CONTEXT, { scope: 'own', searchText: '  ' }),
  ).toEqual(createTaskQueueQuery(CONTEXT, { scope: 'own' }));
});

test.each([
  ['the following task', 'a', [], 'b'],
  ['the oldest task after the last', 'c', [], 'a'],
  ['the oldest task when the current one is not listed', 'z', [], 'a'],
  ['a task that has no queued decision', 'a', ['b'], 'c'],
  ['nothing when no other task is open', 'a', ['b', 'c'], undefined],
])('findNextTaskId returns %s', (_title, currentId, decidedIds, expected) => {
  expect(findNextTaskId(['a', 'b', 'c'], currentId, new Set(decidedIds))).toBe(
    expected,
  );
});
