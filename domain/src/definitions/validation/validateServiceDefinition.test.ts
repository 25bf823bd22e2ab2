import {
  createDefinition,
  createField,
  createRule,
  createStep,
} from '../../../../test/support/definitionBuilders';
import { validateServiceDefinition } from './validateServiceDefinition';

const references = {
  departmentIds: ['mh-revenue'],
  officeIds: ['mh-haveli'],
  endpointIds: [],
};
const name = createField('name');
const age = createField('age', 'number');
const taluka = createField('taluka', 'select', {
  options: ['a'],
  required: true,
});
const first = createStep('first', 1, { formFields: [createField('finding')] });
const second = createStep('second', 2);
const third = createStep('third', 3);
const webService = { endpointId: 'mh-tax', request: {}, response: {} };

function listProblems(overrides) {
  const definition = createDefinition({
    fields: [name, age, taluka],
    steps: [first, second, third],
    ...overrides,
  });
  return validateServiceDefinition(definition, references).map(
    ({ code, path }) => `${code} at ${path.slice(1).join('.')}`,
  );
}

it('accepts a definition with only the required properties', () => {
  expect(listProblems({})).toEqual([]);
});

it('accepts a conditional route that skips a step', () => {
  expect(
    listProblems({ rules: [createRule('route', 'third', 'age > 60')] }),
  ).toEqual([]);
});

it.each([
  ['agee > 1', 'unknown-field'],
  ['age == "1"', 'type-error'],
  ['age + 1', 'type-error'],
  ['age >', 'syntax-error'],
  ['', 'syntax-error'],
  ['name.matches("(a+)+$")', 'forbidden-function'],
  ['[1].all(a, [1].all(b, [1].all(c, true)))', 'limit-exceeded'],
  [`${'('.repeat(40)}true${')'.repeat(40)}`, 'limit-exceeded'],
  ['finding == ""', 'internal-field'],
])("refuses %j in an applicant's rule as %s", (when, code) => {
  expect(
    listProblems({ rules: [createRule('require', 'name', when)] }),
  ).toEqual([`${code} at rules.0.when`]);
});

it.each([
  ['invalid-format at slaDays', { slaDays: 'seven' }],
  [
    'unknown-field at rules.0.target',
    { rules: [createRule('hide', 'nam', 'true')] },
  ],
  [
    'type-error at rules.0.target',
    { rules: [createRule('fee', 'name', 'true')] },
  ],
  [
    'hide-cycle at rules.1.when',
    {
      rules: [
        createRule('hide', 'name', 'age > 1'),
        createRule('hide', 'age', 'name == ""'),
      ],
    },
  ],
  [
    'unknown-step at rules.0.target',
    { rules: [createRule('route', 'fourth', 'age > 1')] },
  ],
  [
    'unreachable-step at steps.1',
    { rules: [createRule('route', 'third', 'true')] },
  ],
  [
    'unreachable-step at steps.1',
    { steps: [{ ...first, actions: ['approve'] }, second] },
  ],
  [
    'route-loop at rules.0.target',
    {
      rules: [createRule('route', 'first', 'age > 1', { fromStepId: 'third' })],
    },
  ],
  [
    'duplicate-key at steps.0.formFields.0.key',
    { fields: [createField('finding')] },
  ],
  [
    'duplicate-key at steps.1.order',
    { steps: [first, { ...second, order: 1 }] },
  ],
  ['reserved-name at steps.0.id', { steps: [createStep('appeal', 1)] }],
  ['system-role at steps.0.role', { steps: [{ ...first, role: 'designer' }] }],
  [
    'invalid-step at steps.0.actions',
    { steps: [{ ...first, actions: ['return'] }] },
  ],
  [
    'invalid-field at fields.0.options',
    { fields: [createField('choice', 'select')] },
  ],
  ['invalid-field at fields.0.min', { fields: [{ ...age, min: 5, max: 1 }] }],
  ['missing-text at fields.0.label', { fields: [{ ...name, label: {} }] }],
  [
    'unknown-section at fields.0.sectionId',
    { fields: [{ ...name, sectionId: 'a' }] },
  ],
  [
    'wrong-field-type at output.validUntilKey',
    { output: { validUntilKey: 'age' } },
  ],
  [
    'unknown-field at reports.0.columns.0',
    { reports: [{ id: 'r', name: { en: 'Report' }, columns: ['x'] }] },
  ],
  [
    'unknown-placeholder at outputTemplate',
    { outputTemplate: '{% if name %}{{ applicant.nam }}{% endif %}' },
  ],
  [
    'template-error at output.templates.mr',
    { output: { templates: { mr: '{{ name | unknown }}' } } },
  ],
  [
    'template-error at outputTemplate',
    { outputTemplate: '{% include "package.json" %}' },
  ],
  [
    'unknown-department at steps.0.departmentId',
    { steps: [{ ...first, departmentId: 'tn-revenue' }] },
  ],
  [
    'unknown-endpoint at steps.0.webService.endpointId',
    { steps: [{ ...first, actor: 'webService', webService }] },
  ],
  [
    'unknown-office at officeRouting.officeIdByValue.a',
    { officeRouting: { fieldKey: 'taluka', officeIdByValue: { a: 'mh-x' } } },
  ],
])('reports %s', (expected, overrides) => {
  expect(listProblems(overrides)).toEqual([expected]);
});

it('reports several problems at once', () => {
  expect(
    listProblems({
      outputTemplate: '{{ a }}',
      rules: [createRule('hide', 'name', 'b')],
    }),
  ).toHaveLength(2);
});

it('reports a section without a title', () => {
  const definition = createDefinition();
  definition.content.sections = [{ id: 'empty', title: {} }];

  expect(validateServiceDefinition(definition)).toMatchObject([
    { code: 'missing-text', path: ['content', 'sections', 0, 'title'] },
  ]);
});
