import {
  listAllFields,
  type FormField,
  type ProblemPath,
  type ServiceDefinition,
  type VersionContent,
} from '@arzi/domain';
import { mapKeys, mapValues } from 'es-toolkit';
import { get } from 'es-toolkit/compat';
import { produce } from 'immer';
import {
  hasIdentifier,
  renameMember,
  renamePlaceholder,
  renameStringLiteral,
  renameVariable,
} from './renameInSource';

type Rewrite = (text: string) => string;

function rewriteProperties<Key extends string>(
  owner: Partial<Record<NoInfer<Key>, string>> | undefined,
  keys: Key[],
  rewrite: Rewrite,
): void {
  for (const key of keys) {
    const text = owner?.[key];
    if (owner && text !== undefined) {
      owner[key] = rewrite(text);
    }
  }
}

function rewriteExpressions(
  { rules, steps, reports = [] }: VersionContent,
  rewrite: Rewrite,
): void {
  for (const rule of rules) {
    rewriteProperties(
      rule,
      rule.effect === 'fee' ? ['when', 'target'] : ['when'],
      rewrite,
    );
  }
  for (const owner of [
    ...reports,
    ...steps.flatMap(step => step.decisions ?? []),
  ]) {
    rewriteProperties(owner, ['when'], rewrite);
  }
}

function rewriteKeySettings(content: VersionContent, rewrite: Rewrite): void {
  const { output, reports = [] } = content;
  rewriteProperties(
    content.beneficiary,
    ['nameKey', 'dobKey', 'genderKey'],
    rewrite,
  );
  rewriteProperties(content.officeRouting, ['fieldKey'], rewrite);
  rewriteProperties(output, ['validUntilKey'], rewrite);
  reports.forEach(report => rewriteProperties(report, ['groupBy'], rewrite));
  content.rules
    .filter(({ effect }) => effect !== 'fee' && effect !== 'route')
    .forEach(rule => rewriteProperties(rule, ['target'], rewrite));
  const keyLists = [
    output?.detailKeys,
    output?.qrFieldKeys,
    ...reports.flatMap(report => [report.columns, report.sums]),
  ];
  keyLists.forEach(keys => keys?.splice(0, keys.length, ...keys.map(rewrite)));
  for (const { webService } of content.steps) {
    if (webService) {
      webService.request = mapValues(webService.request, rewrite);
      webService.response = mapKeys(webService.response, (_path, key) =>
        rewrite(key),
      );
    }
  }
}

function rewriteTemplates(content: VersionContent, rewrite: Rewrite): void {
  content.outputTemplate = rewrite(content.outputTemplate);
  if (content.output?.templates) {
    content.output.templates = mapValues(content.output.templates, rewrite);
  }
}

/** Changes the key of the field at `fieldPath`, and every rule, template and setting that names it. */
export function renameFieldKey(
  definition: ServiceDefinition,
  fieldPath: ProblemPath,
  newKey: string,
): ServiceDefinition {
  return produce(definition, draft => {
    const { content } = draft;
    const field: FormField = get(draft, fieldPath);
    const oldKey = field.key;
    field.key = newKey;
    const group = listAllFields(content).find(candidate =>
      candidate.fields?.includes(field),
    );
    if (group) {
      rewriteExpressions(content, source =>
        hasIdentifier(source, group.key)
          ? renameMember(source, oldKey, newKey)
          : source,
      );
    } else if (!listAllFields(content).some(({ key }) => key === oldKey)) {
      rewriteExpressions(content, source =>
        renameVariable(source, oldKey, newKey),
      );
      rewriteKeySettings(content, key => (key === oldKey ? newKey : key));
      rewriteTemplates(content, template =>
        renamePlaceholder(template, oldKey, newKey),
      );
    }
  });
}

/** Changes an option's stored value, with its label, its office and the expressions that read its field. */
export function renameOption(
  definition: ServiceDefinition,
  fieldPath: ProblemPath,
  oldValue: string,
  newValue: string,
): ServiceDefinition {
  const rewrite: Rewrite = value => (value === oldValue ? newValue : value);
  return produce(definition, draft => {
    const field: FormField = get(draft, fieldPath);
    const { officeRouting } = draft.content;
    field.options = field.options?.map(rewrite);
    field.optionLabels = mapKeys(
      { [oldValue]: { en: oldValue }, ...field.optionLabels },
      (_label, value) => rewrite(String(value)),
    );
    if (officeRouting?.fieldKey === field.key) {
      officeRouting.officeIdByValue = mapKeys(
        officeRouting.officeIdByValue,
        (_officeId, value) => rewrite(value),
      );
    }
    rewriteExpressions(draft.content, source =>
      hasIdentifier(source, field.key)
        ? renameStringLiteral(source, oldValue, newValue)
        : source,
    );
  });
}
