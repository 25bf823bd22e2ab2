import { z } from 'zod';
import { createFakeDevice } from '../../test/support/device/createFakeDevice';
import { createCache } from './cache';
import { createScopedStorage } from './scopedStorage';

const NOW = '2027-01-11T05:00:00.000Z';
const LIMITS = { maxEntryCount: 2, maxEntryBytes: 200, maxTotalBytes: 300 };

let device;
beforeEach(() => {
  device = createFakeDevice();
});

/** Each call is a new process on the same phone. */
function openCache(scope = 'first') {
  const clock = { now: () => new Date(NOW) };
  return createCache(createScopedStorage(device.storage, scope), clock, LIMITS);
}

async function readValue(key, scope) {
  return (await openCache(scope).read(key, z.string()))?.value;
}

it('returns a value with its time after a restart', async () => {
  await openCache().write('a', 'text');
  expect(await openCache().read('a', z.string())).toMatchObject({
    value: 'text',
    savedAt: NOW,
  });
});

it('finds a document in a stored list', async () => {
  const cache = openCache();
  await cache.write('list', [{ id: 'first' }, { id: 'second' }]);
  expect(cache.peekListItem('second', z.object({ id: z.string() }))).toEqual({
    value: { id: 'second' },
    savedAt: NOW,
  });
});

it('removes only the entries that refer to an id', async () => {
  const cache = openCache();
  await cache.write('a', 'about walk-in-1');
  await cache.write('b', 'about walk-in-2');
  await cache.removeReferences('walk-in-1');
  expect([await readValue('a'), await readValue('b')]).toEqual([
    undefined,
    'about walk-in-2',
  ]);
});

it("does not return another scope's value", async () => {
  await openCache('first').write('a', 'text');
  expect(await readValue('a', 'second')).toBeUndefined();
});

it('ignores a value that fails the schema', async () => {
  await openCache().write('a', 42);
  expect(await readValue('a')).toBeUndefined();
});

it.each([
  ['malformed JSON', '{"value":'],
  [
    'another format version',
    JSON.stringify({ formatVersion: 2, savedAt: NOW, value: 'text' }),
  ],
])('ignores %s', async (_description, storedText) => {
  await device.storage.setItem('arzi/first/cache/a', storedText);
  expect(await readValue('a')).toBeUndefined();
});

it('evicts the least recently written entry above maxEntryCount', async () => {
  for (const key of ['a', 'b', 'a', 'c']) {
    await openCache().write(key, key);
  }
  expect(await Promise.all(['a', 'b', 'c'].map(key => readValue(key)))).toEqual(
    ['a', undefined, 'c'],
  );
});

it('counts maxTotalBytes in UTF-8', async () => {
  await openCache().write('a', 'क'.repeat(40));
  await openCache().write('b', 'ख'.repeat(40));
  expect(await readValue('a')).toBeUndefined();
});

it('keeps the previous copy when a value exceeds maxEntryBytes', async () => {
  await openCache().write('a', 'small');
  await openCache().write('a', 'x'.repeat(LIMITS.maxEntryBytes));
  expect(await readValue('a')).toBe('small');
});
