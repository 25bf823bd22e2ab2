import { validateServiceDefinition } from '@arzi/domain/src/authoring';
import { SAMPLE_TENANTS } from '../../../dev/seed/catalogue';
import { renameFieldKey, renameOption } from './rename';
import { renamePlaceholder, renameVariable } from './renameInSource';

const DEFINITIONS = SAMPLE_TENANTS.flatMap(tenant => tenant.definitions);
const INCOME = DEFINITIONS.find(({ service }) => service.slug === 'income');
const findFieldPath = key => [
  'content',
  'fields',
  INCOME.content.fields.findIndex(field => field.key === key),
];

function listFieldPaths({ content }) {
  return [
    ...content.fields.map((_field, index) => ['content', 'fields', index]),
    ...content.steps.flatMap((step, stepIndex) =>
      step.formFields.map((_field, index) => [
        'content',
        'steps',
        stepIndex,
        'formFields',
        index,
      ]),
    ),
  ];
}

it.each(DEFINITIONS)(
  'keeps $service.slug valid when every key is renamed',
  definition => {
    const renamed = listFieldPaths(definition).reduce(
      (current, path, index) =>
        renameFieldKey(current, path, `renamed${index}`),
      definition,
    );

    expect(validateServiceDefinition(renamed)).toEqual([]);
  },
);

it('renames a column in the expressions that read its group', () => {
  const rule = {
    id: 'child',
    when: 'family.exists(member, member.age < 6)',
    effect: 'require',
    target: 'employer',
  };
  const definition = {
    ...INCOME,
    content: { ...INCOME.content, rules: [rule] },
  };

  const { content } = renameFieldKey(
    definition,
    [...findFieldPath('family'), 'fields', 2],
    'years',
  );

  expect(content.rules[0].when).toBe('family.exists(member, member.years < 6)');
});

it('renames an option in the conditions on its field', () => {
  const { content } = renameOption(
    INCOME,
    findFieldPath('source'),
    'farming',
    'agriculture',
  );

  expect(content.rules[0].when).toBe('source != "agriculture"');
});

it("keeps a renamed option's office", () => {
  const { content } = renameOption(
    INCOME,
    findFieldPath('taluka'),
    'haveli',
    'pune',
  );

  expect(content.officeRouting.officeIdByValue.pune).toBe('mh-haveli');
});

it('leaves strings, members, functions and longer names in an expression alone', () => {
  expect(
    renameVariable(
      'size == "size" && size(rows) > row.size + sizeLimit',
      'size',
      'area',
    ),
  ).toBe('area == "size" && size(rows) > row.size + sizeLimit');
});

it('leaves prose, properties and filters in a template alone', () => {
  expect(
    renamePlaceholder(
      'date {{ date | date }} {% if date %}{{ office.date }}{% endif %}',
      'date',
      'day',
    ),
  ).toBe('date {{ day | date }} {% if day %}{{ office.date }}{% endif %}');
});
