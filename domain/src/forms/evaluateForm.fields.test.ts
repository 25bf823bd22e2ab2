import fc from 'fast-check';
import {
  SAMPLE_FILE_REF,
  createField,
  createVersion,
} from '../../../test/support/definitionBuilders';
import { compileForm } from './compileForm';
import { evaluateForm } from './evaluateForm';

const today = '2027-01-11';

function evaluateFields(fields, values) {
  return evaluateForm(compileForm(createVersion({ fields })), values, {
    today,
  });
}

function evaluateAnswer(type, overrides, answer) {
  return evaluateFields([createField('answer', type, overrides)], { answer });
}

describe('a field', () => {
  it.each([
    ['number', { required: true }, '0', 0],
    ['number', {}, '१,२०,०००', 120000],
    ['date', {}, '1/2/2022', '2022-02-01'],
    ['text', {}, '  Asha \t Patil\n', 'Asha Patil'],
    ['text', {}, 'दर्\u200dया', 'दर्\u200dया'],
    ['text', {}, 'Jose\u0301', 'José'],
    ['text', { maxLength: 0 }, 'Asha', 'Asha'],
    ['textarea', {}, 'Line 1\r\nLine 2', 'Line 1\nLine 2'],
    ['mobile', {}, '098765 43210', '+919876543210'],
    ['email', {}, ' Asha@Example.test ', 'asha@example.test'],
    ['select', { options: ['15'] }, 15, '15'],
    ['checkbox', {}, true, true],
  ])(
    'of type %s with %j normalises %j',
    (type, overrides, answer, expected) => {
      expect(evaluateAnswer(type, overrides, answer).normalizedValues).toEqual({
        answer: expected,
      });
    },
  );

  it.each([
    ['text', { required: true }, ' \u200b ', { code: 'required' }],
    ['checkbox', { required: true }, false, { code: 'required' }],
    ['text', { maxLength: 3 }, 'Asha', { code: 'too-long', maxLength: 3 }],
    ['text', {}, { nested: 1 }, { code: 'invalid-value' }],
    ['number', { required: true }, '12,50', { code: 'invalid-number' }],
    ['number', {}, NaN, { code: 'invalid-number' }],
    ['number', { numberFormat: 'integer' }, '1.5', { code: 'not-integer' }],
    [
      'number',
      { numberFormat: 'rupees' },
      '1.205',
      { code: 'too-many-decimals' },
    ],
    ['number', { numberFormat: 'rupees' }, '-1', { code: 'below-min', min: 0 }],
    ['number', { max: 9 }, '10', { code: 'above-max', max: 9 }],
    ['date', {}, '31/02/2022', { code: 'invalid-date' }],
    [
      'date',
      { min: '2020-01-01' },
      '2019-12-31',
      { code: 'too-early', min: '2020-01-01' },
    ],
    ['date', { max: 'today' }, '2027-01-12', { code: 'too-late', max: today }],
    ['select', { options: ['a'] }, 'b', { code: 'invalid-option' }],
    ['mobile', {}, '12345', { code: 'invalid-mobile' }],
    ['email', {}, 'asha@', { code: 'invalid-email' }],
    ['file', {}, { id: 'file-1' }, { code: 'invalid-file' }],
  ])('of type %s with %j refuses %j', (type, overrides, answer, expected) => {
    expect(evaluateAnswer(type, overrides, answer).errorsByKey).toEqual({
      answer: expected,
    });
  });

  it('is dropped when the form does not define it', () => {
    expect(evaluateFields([], { extra: 'x' }).normalizedValues).toEqual({});
  });

  it('is empty when its key names an inherited property', () => {
    const { errorsByKey } = evaluateFields(
      [createField('constructor', 'text', { required: true })],
      {},
    );
    expect(Object.entries(errorsByKey)).toEqual([
      ['constructor', { code: 'required' }],
    ]);
  });
});

describe('a repeating group', () => {
  const fields = [
    createField('name', 'text', { required: true }),
    createField('age', 'number'),
    createField('proof', 'file'),
  ];

  it('keys an error by row index and column', () => {
    const { errorsByKey } = evaluateAnswer('repeatingGroup', { fields }, [
      { name: 'Asha' },
      { age: 'x' },
    ]);
    expect(errorsByKey).toEqual({
      'answer.1.name': { code: 'required' },
      'answer.1.age': { code: 'invalid-number' },
    });
  });

  it('lists the files of its rows as annexures', () => {
    const { annexures } = evaluateAnswer('repeatingGroup', { fields }, [
      { name: 'Asha', proof: SAMPLE_FILE_REF },
    ]);
    expect(annexures).toEqual([SAMPLE_FILE_REF]);
  });

  it('refuses fewer rows than min', () => {
    const { errorsByKey } = evaluateAnswer(
      'repeatingGroup',
      { fields, min: 2 },
      [{ name: 'Asha' }],
    );
    expect(errorsByKey).toEqual({ answer: { code: 'too-few-rows', min: 2 } });
  });

  it('refuses more than 50 rows', () => {
    const { errorsByKey } = evaluateAnswer(
      'repeatingGroup',
      { fields },
      Array(51).fill({}),
    );
    expect(errorsByKey).toEqual({ answer: { code: 'too-many-rows', max: 50 } });
  });
});

it('leaves normalised values unchanged on a second evaluation', () => {
  const fields = [
    'text',
    'textarea',
    'number',
    'date',
    'mobile',
    'email',
    'checkbox',
  ].map(type => createField(type, type));
  const answer = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.jsonValue(),
    fc.constantFrom('₹1,000', '1/2/2022', '09876543210', 'A@example.test'),
  );
  const values = fc.record(
    Object.fromEntries(fields.map(({ key }) => [key, answer])),
  );
  fc.assert(
    fc.property(values, inputValues => {
      const { normalizedValues } = evaluateFields(fields, inputValues);
      expect(evaluateFields(fields, normalizedValues).normalizedValues).toEqual(
        normalizedValues,
      );
    }),
    { seed: 1 },
  );
});
