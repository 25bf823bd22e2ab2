import type {
  LocalizedText,
  ProblemPath,
  ServiceDefinition,
} from '@arzi/domain';
import { capitalize, lowerCase } from 'es-toolkit';
import { get } from 'es-toolkit/compat';
import { formatText } from '../components/format';

export const TAB_TITLES = {
  details: 'Details',
  form: 'Form',
  applicants: 'Applicants',
  steps: 'Steps',
  rules: 'Rules',
  document: 'Document',
  reports: 'Reports',
  translations: 'Translations',
  publish: 'Publish',
};
export type TabId = keyof typeof TAB_TITLES;

const TAB_IDS_BY_PROPERTY: Record<string, TabId> = {
  sections: 'form',
  fields: 'form',
  eligibility: 'applicants',
  beneficiary: 'applicants',
  identitySubject: 'applicants',
  steps: 'steps',
  officeRouting: 'steps',
  escalation: 'steps',
  appeal: 'steps',
  rules: 'rules',
  output: 'document',
  outputTemplate: 'document',
  deliveryModes: 'document',
  reports: 'reports',
};

const ITEM_NOUNS: Record<string, string> = {
  sections: 'Section',
  fields: 'Field',
  formFields: 'Field',
  options: 'Option',
  eligibility: 'Question',
  steps: 'Step',
  decisions: 'Decision',
  rules: 'Rule',
  reports: 'Report',
};

const PROPERTY_NAMES: Record<string, string> = {
  when: 'Condition',
  target: 'Field, step or amount',
  slug: 'Web address',
  slaDays: 'Days to decide',
  outputTemplate: 'Text',
  templates: 'Text',
  optionLabels: 'Option',
  qrFieldKeys: 'Fields in the QR code',
  detailKeys: 'Fields in the table',
  officeIdByValue: 'Office',
};

export function findTabId(path: ProblemPath): TabId {
  return TAB_IDS_BY_PROPERTY[String(path[1])] ?? 'details';
}

export function getDraftLink(
  draftId: string,
  tabId: TabId = 'details',
): string {
  return `/services/drafts/${draftId}/${tabId}`;
}

/** Such as "Steps › Decision › Role". */
export function describeLocation(
  definition: ServiceDefinition,
  path: ProblemPath,
): string {
  const names = path.flatMap((segment, index) => {
    const itemNoun = ITEM_NOUNS[String(path[index - 1])];
    if (itemNoun) {
      const item: Record<string, LocalizedText> | undefined = get(
        definition,
        path.slice(0, index + 1),
      );
      const title =
        itemNoun === 'Rule'
          ? ''
          : formatText(item?.name ?? item?.label ?? item?.title);
      return title || `${itemNoun} ${Number(segment) + 1}`;
    }
    const isListWithItem = segment in ITEM_NOUNS && index < path.length - 1;
    if (
      index === 0 ||
      isListWithItem ||
      segment === 'output' ||
      /^\d+$/.test(String(segment))
    ) {
      return [];
    }
    return (
      PROPERTY_NAMES[segment] ??
      capitalize(lowerCase(String(segment).replace(/(Id|Key)$/, '')))
    );
  });
  return [TAB_TITLES[findTabId(path)], ...names].join(' › ');
}
