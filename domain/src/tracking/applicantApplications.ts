import type { QueryFilter, QuerySpec } from '../common/query';
import type { Application } from '../model/application';
import {
  FINISHED_STATUSES,
  WITH_APPLICANT_STATUSES,
  WITH_OFFICE_STATUSES,
} from '../workflow';
import { joinSearchTexts, matchesTerms, splitSearchTerms } from './searchTerms';

export const APPLICATION_GROUPS = [
  'all',
  'needsYou',
  'inProgress',
  'finished',
] as const;
export type ApplicationGroup = (typeof APPLICATION_GROUPS)[number];

const GROUP_FILTERS: Record<ApplicationGroup, QueryFilter[]> = {
  all: [],
  needsYou: [['status', 'in', WITH_APPLICANT_STATUSES]],
  inProgress: [['status', 'in', WITH_OFFICE_STATUSES]],
  finished: [['status', 'in', FINISHED_STATUSES]],
};

/** The account's applications and appeals in every tenant, newest first. */
export function createApplicationGroupQuery(
  applicantUid: string,
  group: ApplicationGroup,
): QuerySpec {
  return {
    collection: 'applications',
    filters: [['applicantUid', '==', applicantUid], ...GROUP_FILTERS[group]],
    orderBy: [['submittedAt', 'desc']],
  };
}

/** Matches the number, the beneficiary and the service's name in any language. */
export function searchApplications(
  applications: Application[],
  searchText: string,
): Application[] {
  const terms = splitSearchTerms(searchText);
  return applications.filter(({ number, beneficiary, serviceName }) =>
    matchesTerms(
      joinSearchTexts([
        number,
        beneficiary.name,
        ...Object.values(serviceName),
      ]),
      terms,
    ),
  );
}
