import { deriveKey, deriveSlug, findKeyError } from './keys';

it.each([
  ["Father's name", 'fathersName'],
  ['Land held, in acres', 'landHeldInAcres'],
  ['Type', 'typeValue'],
  ['Office', 'officeValue'],
  ['Village', 'village2'],
  ['गाव', null],
])('derives from the label %s the key %s', (label, expected) => {
  expect(deriveKey(label, ['village'])).toBe(expected);
});

it.each([
  ['Market stall permit', 'market-stall-permit'],
  ['Income', 'income-2'],
  ['दाखला', 'service'],
])('derives from the name %s the slug %s', (name, expected) => {
  expect(deriveSlug(name, ['income'], 'service')).toBe(expected);
});

it.each(['', 'two words', 'today', 'constructor', 'village'])(
  'refuses the key "%s"',
  key => {
    expect(findKeyError(key, ['village'])).toEqual(expect.any(String));
  },
);
