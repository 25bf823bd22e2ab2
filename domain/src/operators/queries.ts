import {
  createPrefixFilters,
  type QueryFilter,
  type QuerySpec,
} from '../common/query';
import { normalizeSearchText } from '../common/search';
import { normalizeDigits, parseMobileNumber } from '../forms';
import type { ApplicationStatus } from '../model/application';
import { WITH_APPLICANT_STATUSES } from '../workflow/statuses';

const STATUSES_BY_GROUP = {
  needsAction: WITH_APPLICANT_STATUSES,
  ready: ['delivered', 'rejected'],
} satisfies Record<string, readonly ApplicationStatus[]>;
export type OperatorGroup = keyof typeof STATUSES_BY_GROUP;

const NUMBER_PREFIX_PATTERN = /^[A-Z]{2,8}-/;

/** Matches the start of an application number, or else of the beneficiary's name. */
function createPrefixQuery(
  collection: string,
  ownerFilter: QueryFilter,
  searchText: string,
): QuerySpec {
  const numberPrefix = normalizeDigits(searchText).trim().toUpperCase();
  const [field, prefix] = NUMBER_PREFIX_PATTERN.test(numberPrefix)
    ? ['number', numberPrefix]
    : ['searchName', normalizeSearchText(searchText)];
  return {
    collection,
    filters: [ownerFilter, ...createPrefixFilters(field, prefix)],
    orderBy: [[field, 'asc']],
  };
}

export function createOperatorApplicationsQuery(
  operatorUid: string,
  group?: OperatorGroup,
): QuerySpec {
  const statusFilters: QueryFilter[] = group
    ? [['status', 'in', STATUSES_BY_GROUP[group]]]
    : [];
  return {
    collection: 'applications',
    filters: [['operatorUid', '==', operatorUid], ...statusFilters],
    orderBy: [['submittedAt', 'desc']],
  };
}

/** `searchText` is a whole mobile number, or the start of a name or an application number. */
export function createOperatorSearchQuery(
  operatorUid: string,
  searchText: string,
): QuerySpec {
  const ownerFilter: QueryFilter = ['operatorUid', '==', operatorUid];
  const mobile = parseMobileNumber(searchText);
  return mobile === null
    ? createPrefixQuery('applications', ownerFilter, searchText)
    : {
        collection: 'applications',
        filters: [ownerFilter, ['applicantMobile', '==', mobile]],
      };
}

export function createHandoversQuery(
  staffUid: string,
  searchText = '',
): QuerySpec {
  const ownerFilter: QueryFilter = ['staffUid', '==', staffUid];
  return searchText === ''
    ? {
        collection: 'handovers',
        filters: [ownerFilter],
        orderBy: [['at', 'desc']],
      }
    : createPrefixQuery('handovers', ownerFilter, searchText);
}

export function createWalkInsByMobileQuery(mobile: string): QuerySpec {
  return {
    collection: 'applications',
    filters: [
      ['applicantMobile', '==', mobile],
      ['mode', 'in', ['kiosk', 'office']],
    ],
  };
}

export function createCollectionQuery(
  tenantId: string,
  applicationNumber: string,
): QuerySpec {
  return {
    collection: 'applications',
    filters: [
      ['tenantId', '==', tenantId],
      ['number', '==', applicationNumber],
    ],
  };
}
