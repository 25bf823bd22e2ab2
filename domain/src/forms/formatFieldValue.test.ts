import {
  SAMPLE_FILE_REF,
  createField,
} from '../../../test/support/definitionBuilders';
import { formatFieldValue } from './formatFieldValue';

it.each([
  ['number', {}, 0, '0'],
  ['number', { numberFormat: 'rupees' }, 120000, '₹1,20,000'],
  ['date', {}, '2022-02-01', '1 फेब्रुवारी, 2022'],
  ['select', { optionLabels: { farming: { mr: 'शेती' } } }, 'farming', 'शेती'],
  ['select', {}, 'Pune', 'Pune'],
  ['checkbox', {}, true, 'होय'],
  ['mobile', {}, '+919876543210', '+91 98765 43210'],
  ['file', {}, SAMPLE_FILE_REF, 'proof.pdf'],
  ['text', {}, undefined, ''],
  [
    'repeatingGroup',
    { fields: [createField('name'), createField('age', 'number')] },
    [{ name: 'Asha', age: 4 }, { name: 'Om' }],
    'Asha, 4\nOm',
  ],
])(
  'formats a %s field with %j in Marathi',
  (type, overrides, value, expected) => {
    expect(
      formatFieldValue(createField('answer', type, overrides), value, 'mr'),
    ).toBe(expected);
  },
);
