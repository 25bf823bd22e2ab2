import {
  SAMPLE_FILE_REF,
  createField,
  createRule,
  createStep,
  createVersion,
} from '../../../test/support/definitionBuilders';
import { compileForm, compileStepForm } from './compileForm';
import { evaluateCondition } from './evaluateCondition';
import { evaluateForm } from './evaluateForm';

const today = '2027-01-11';
const fields = [
  createField('note'),
  createField('acres', 'number'),
  createField('source', 'select', { options: ['farming', 'salary'] }),
  createField('dob', 'date'),
  createField('proof', 'file'),
  createField('family', 'repeatingGroup', {
    fields: [createField('income', 'number')],
  }),
];
const hideAcres = createRule('hide', 'acres', 'source != "farming"');

function evaluateRules(rules, values, fee = 0) {
  return evaluateForm(
    compileForm(createVersion({ fields, rules, fee })),
    values,
    { today },
  );
}

describe('hide', () => {
  it('leaves the value out of the data', () => {
    const { normalizedValues } = evaluateRules([hideAcres], {
      source: 'salary',
      acres: 4,
    });
    expect(normalizedValues).toEqual({ source: 'salary' });
  });

  it('leaves the value out of the fee', () => {
    const rules = [createRule('fee', 'acres * 10', 'true'), hideAcres];
    expect(evaluateRules(rules, { source: 'salary', acres: 4 }).feePaise).toBe(
      0,
    );
  });

  it('leaves the file out of the annexures', () => {
    const rules = [createRule('hide', 'proof', 'true')];
    expect(evaluateRules(rules, { proof: SAMPLE_FILE_REF }).annexures).toEqual(
      [],
    );
  });

  it('beats require', () => {
    const rules = [createRule('require', 'acres', 'true'), hideAcres];
    expect(evaluateRules(rules, {})).toMatchObject({
      requiredKeys: [],
      hiddenKeys: ['acres'],
    });
  });

  const hideNote = createRule('hide', 'note', 'acres > 2');
  it.each([
    ['before', [hideNote, hideAcres]],
    ['after', [hideAcres, hideNote]],
  ])('empties the field for a rule listed %s it', (_, rules) => {
    expect(
      evaluateRules(rules, { source: 'salary', acres: 4 }).hiddenKeys,
    ).toEqual(['acres']);
  });
});

it('reports a field that a rule requires', () => {
  const { errorsByKey } = evaluateRules(
    [createRule('require', 'note', 'acres > 2')],
    { acres: 3 },
  );
  expect(errorsByKey).toEqual({ note: { code: 'required' } });
});

it('reports the message of an invalid rule', () => {
  const message = { en: 'Too much land' };
  const { errorsByKey } = evaluateRules(
    [createRule('invalid', 'acres', 'acres > 2', { message })],
    { acres: 3 },
  );
  expect(errorsByKey).toEqual({
    acres: { code: 'rule', ruleId: 'invalid-acres', message },
  });
});

it('follows each change of a value on one compiled form', () => {
  const rules = [createRule('hide', 'note', 'acres > 2')];
  const form = compileForm(createVersion({ fields, rules }));
  const hiddenCounts = ['3', '3', '', '3', '1'].map(
    acres => evaluateForm(form, { acres }).hiddenKeys.length,
  );
  expect(hiddenCounts).toEqual([1, 1, 0, 1, 0]);
});

describe('the fee', () => {
  it('converts ₹5.10 to exactly 510 paise', () => {
    expect(evaluateRules([], {}, 5.1).feePaise).toBe(510);
  });

  it('lists the base fee before the lines of rules', () => {
    const label = { en: 'Survey' };
    expect(
      evaluateRules(
        [createRule('fee', 'acres * 2.5', 'true', { label })],
        { acres: 3 },
        69,
      ).feeLines,
    ).toEqual([
      { label: null, amountPaise: 6900 },
      { label, amountPaise: 750 },
    ]);
  });

  it('is never below zero', () => {
    expect(
      evaluateRules([createRule('fee', '-100', 'true')], {}, 69).feePaise,
    ).toBe(0);
  });

  it('ignores a division by zero', () => {
    expect(
      evaluateRules([createRule('fee', '10 / acres', 'true')], { acres: 0 }, 69)
        .feePaise,
    ).toBe(6900);
  });
});

it("applies a step's rules to the applicant's values", () => {
  const version = createVersion({
    fields,
    steps: [createStep('verify', 1, { formFields: [createField('survey')] })],
    rules: [createRule('require', 'survey', 'source == "farming"')],
  });
  const evaluation = evaluateForm(
    compileStepForm(version, 'verify'),
    {},
    { contextValues: { source: 'farming' } },
  );
  expect(evaluation.requiredKeys).toEqual(['survey']);
});

describe('evaluateCondition', () => {
  it.each([
    ['note == ""', {}, true],
    ['acres > 2', {}, false],
    ['!(acres > 2)', {}, false],
    ['dob < today', {}, false],
    ['acres > 2 || source == "salary"', { source: 'salary' }, true],
    ['acres == 2 && acres + 1 == 3', { acres: 2 }, true],
    ['proof', { proof: SAMPLE_FILE_REF }, true],
    ['ageInYears(dob, today) == 60', { dob: '1967-01-11' }, true],
    ['ageInYears(dob, today) == 59', { dob: '1967-01-12' }, true],
    ['daysBetween(dob, today) == 10', { dob: '2027-01-01' }, true],
    [
      'sum(family.map(member, member.income)) == 30',
      { family: [{ income: 10 }, { income: 20 }] },
      true,
    ],
    [
      'family.exists(member, member.income > 5)',
      { family: [{}, { income: 20 }] },
      true,
    ],
    ['timestamp(0).getHours(note) == 0', { note: 'Pune' }, false],
    ['size(family) == 0', {}, true],
  ])('evaluates %s over %j', (source, values, expected) => {
    expect(
      evaluateCondition(createVersion({ fields }), source, values, today),
    ).toBe(expected);
  });
});

describe('compileForm', () => {
  it('throws on an unknown field, naming the rule', () => {
    const version = createVersion({
      fields,
      rules: [createRule('hide', 'note', 'acers > 2')],
    });
    expect(() => compileForm(version)).toThrow(
      'rules.0.when: Unknown field "acers"',
    );
  });

  it('accepts a field whose key is reserved in expressions', () => {
    const form = compileForm(createVersion({ fields: [createField('type')] }));
    expect(evaluateForm(form, { type: 'A' }).normalizedValues).toEqual({
      type: 'A',
    });
  });

  it('compiles a version once', () => {
    const version = createVersion({ fields });
    expect(compileForm(version)).toBe(compileForm(version));
  });
});
