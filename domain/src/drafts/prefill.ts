import type { FormValues } from '../common/primitives';
import { normalizeSearchText } from '../common/search';
import type { VersionContent } from '../definitions/schema';
import { carryOverValues } from '../forms/carryOverValues';
import type { Application } from '../model/application';
import type { Person } from '../model/people';
import { FINISHED_STATUSES } from '../workflow/statuses';

/** The answers of one submitted application that carry a `reuseKey`. */
export interface EarlierAnswers {
  application: Application;
  valuesByReuseKey: FormValues;
}

interface Applicant extends Person {
  mobile: string | null;
  email?: string | null;
}

export function hasSameName(first: Person, second: Person): boolean {
  return normalizeSearchText(first.name) === normalizeSearchText(second.name);
}

export function listOpenApplications(
  applications: Application[],
  serviceId: string,
): Application[] {
  return applications.filter(
    application =>
      application.serviceId === serviceId &&
      application.kind === 'service' &&
      !FINISHED_STATUSES.includes(application.status),
  );
}

/** The answers that name `person` as the beneficiary. What `person` lacks is empty. */
export function createBeneficiaryValues(
  { beneficiary }: VersionContent,
  person: Person | null,
): FormValues {
  const entries = [
    [beneficiary?.nameKey, person?.name],
    [beneficiary?.dobKey, person?.dob],
    [beneficiary?.genderKey, person?.gender],
  ];
  return Object.fromEntries(
    entries.flatMap(([key, value]) => (key ? [[key, value ?? '']] : [])),
  );
}

/**
 * The first values of a new draft. `earlierAnswers` is newest first; an answer about the
 * applicant beats one about somebody else. Files are left for the user to choose.
 */
export function createPrefilledValues(
  content: VersionContent,
  applicant: Applicant,
  earlierAnswers: EarlierAnswers[],
): FormValues {
  const ownAnswers = earlierAnswers.filter(({ application }) =>
    hasSameName(application.beneficiary, applicant),
  );
  const contactValues = { mobile: applicant.mobile, email: applicant.email };
  const sources: FormValues[] = [
    { fullName: applicant.name, ...contactValues },
    ...[...ownAnswers, ...earlierAnswers].map(
      answers => answers.valuesByReuseKey,
    ),
  ];
  const values: FormValues = {};
  for (const { key, type, reuseKey } of content.fields) {
    if (reuseKey && type !== 'file') {
      values[key] = sources.find(source => source[reuseKey] != null)?.[
        reuseKey
      ];
    }
  }
  const beneficiary = content.beneficiary?.isUsuallyApplicant
    ? applicant
    : null;
  return carryOverValues(content, {
    ...values,
    ...createBeneficiaryValues(content, beneficiary),
  }).values;
}
