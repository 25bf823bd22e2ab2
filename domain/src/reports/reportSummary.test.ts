import { createRowGroup, mergeGroups } from './reportSummary';

test('rows with the same value are counted and summed together', () => {
  const rows = [
    createRowGroup('a', [1]),
    createRowGroup('b', [2]),
    createRowGroup('a', [4]),
  ];

  expect(mergeGroups(rows)).toEqual([
    { value: 'a', count: 2, sums: [5] },
    { value: 'b', count: 1, sums: [2] },
  ]);
});

test('an empty cell adds nothing to a sum', () => {
  expect(createRowGroup('a', ['']).sums).toEqual([0]);
});

test('decimal sums have no binary error', () => {
  const rows = [createRowGroup('a', [0.1]), createRowGroup('a', [0.2])];

  expect(mergeGroups(rows)[0].sums).toEqual([0.3]);
});

test('values past the group limit are collected under null', () => {
  const rows = ['a', 'b', 'c', 'a'].map(value => createRowGroup(value, []));

  expect(mergeGroups(rows, 1)).toMatchObject([
    { value: 'a', count: 2 },
    { value: null, count: 2 },
  ]);
});
