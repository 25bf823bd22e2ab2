import { composeAlert } from './composeText';
import en from './texts/en.json';
import hi from './texts/hi.json';
import mr from './texts/mr.json';
import ta from './texts/ta.json';

const listPlaceholders = text =>
  typeof text === 'string'
    ? (text.match(/{{\w+}}/g) ?? []).sort()
    : Object.entries(text).map(([key, value]) => [
        key,
        listPlaceholders(value),
      ]);

test.each(Object.entries({ hi, mr, ta }))(
  '%s has the keys and placeholders of English',
  (_language, texts) => {
    expect(listPlaceholders(texts)).toEqual(listPlaceholders(en));
  },
);

test('a name that looks like a placeholder stays text', () => {
  const values = {
    service: 'Birth certificate',
    name: '{{fee}} $&',
    fee: '₹5',
  };

  expect(composeAlert('en', 'paid', values).body).toContain(
    'Birth certificate for {{fee}} $&',
  );
});
