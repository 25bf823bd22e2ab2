import { createI18n } from './createI18n';
import { NAMESPACES } from './namespaces';

function flattenBundle(bundle, prefix = '') {
  return Object.entries(bundle).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenBundle(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(bundle) {
  return Object.fromEntries(
    flattenBundle(bundle).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.*?}}/g))].sort(),
    ]),
  );
}

describe.each(Object.entries(NAMESPACES))('%s namespace', (_name, bundles) => {
  it.each(['hi', 'mr', 'ta'])(
    'has the English keys and placeholders in %s',
    language => {
      expect(getPlaceholdersByKey(bundles[language])).toEqual(
        getPlaceholdersByKey(bundles.en),
      );
    },
  );
});

it('falls back to English for a key that the language lacks', () => {
  const i18n = createI18n('ta');
  i18n.removeResourceBundle('ta', 'common');

  expect(i18n.t('cancel')).toBe('Cancel');
});

it('keeps the language of each instance separate', () => {
  const marathiInstance = createI18n('mr');
  createI18n('hi');

  expect(marathiInstance.t('continue')).toBe('पुढे जा');
});

it('interpolates a value without escaping it', () => {
  expect(createI18n('en').t('clearFilter', { label: "D'Souza & <b>" })).toBe(
    "Clear filter: D'Souza & <b>",
  );
});
