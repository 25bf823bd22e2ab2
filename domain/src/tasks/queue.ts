import {
  createPrefixFilters,
  type QueryFilter,
  type QuerySpec,
} from '../common/query';
import { normalizeSearchText } from '../common/search';
import { normalizeDigits } from '../forms';
import type { Application } from '../model/application';
import {
  AGE_BANDS,
  createAgeBandFilters,
  type AgeBand,
} from '../workflow/deadlines';

const QUEUE_KEY_FIELDS = {
  own: 'queueKey',
  escalated: 'escalationQueueKey',
} as const;

/** Each scope is a query of its own, because 30 keys use all of Firestore's 30 disjunctions. */
export type QueueScope = keyof typeof QUEUE_KEY_FIELDS;

export interface TaskFilters {
  scope: QueueScope;
  serviceId?: string;
  /** The department that offers the service. */
  departmentId?: string;
  ageBandId?: AgeBand['id'];
  /** Searches the whole scope, ignoring the other filters. */
  searchText?: string;
}

export interface QueueContext {
  /** Must not be empty. */
  queueKeys: string[];
  tenantCode: string;
  today: string;
}

type TaskStep = Pick<Application, 'serviceId' | 'version' | 'currentStepId'>;

/** Text is a number when it starts with the tenant's code and has a hyphen or a digit. */
function parseSearchText(searchText: string, tenantCode: string) {
  const name = normalizeSearchText(searchText);
  const text = normalizeDigits(name).toUpperCase();
  const number = text.replace(/[\s\u2010-\u2015-]+/g, '-');
  return number.startsWith(`${tenantCode}-`) && /[\d\u2010-\u2015-]/.test(text)
    ? { field: 'number', prefix: number }
    : { field: 'searchName', prefix: name };
}

function createEqualityFilters(values: Record<string, unknown>): QueryFilter[] {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => [field, '==', value]);
}

/** An official's open tasks: oldest first, or for a search by name or number. */
export function createTaskQueueQuery(
  { queueKeys, tenantCode, today }: QueueContext,
  { scope, serviceId, departmentId, ageBandId, searchText = '' }: TaskFilters,
): QuerySpec {
  const queueFilter = [QUEUE_KEY_FIELDS[scope], 'in', queueKeys] as const;
  const { field, prefix } = parseSearchText(searchText, tenantCode);
  if (prefix !== '') {
    return {
      collection: 'applications',
      filters: [queueFilter, ...createPrefixFilters(field, prefix)],
      orderBy: [[field, 'asc']],
    };
  }
  const ageBand = AGE_BANDS.find(band => band.id === ageBandId);
  return {
    collection: 'applications',
    filters: [
      queueFilter,
      ...createEqualityFilters({ serviceId, departmentId }),
      ...(ageBand ? createAgeBandFilters(ageBand, today) : []),
    ],
    // The age filter is a range on submittedOn, so one sort order serves every filter.
    orderBy: [
      ['submittedOn', 'asc'],
      ['submittedAt', 'asc'],
    ],
  };
}

/** The tasks that match `filters` and can share a bulk action with `task`. */
export function createStepTasksQuery(
  context: QueueContext,
  { scope, ageBandId }: TaskFilters,
  { serviceId, version, currentStepId }: TaskStep,
): QuerySpec {
  const query = createTaskQueueQuery(context, { scope, ageBandId, serviceId });
  return {
    ...query,
    filters: [
      ...(query.filters ?? []),
      ...createEqualityFilters({ version, currentStepId }),
    ],
  };
}

export function isSameStep(first: TaskStep, second: TaskStep): boolean {
  return (
    first.serviceId === second.serviceId &&
    first.version === second.version &&
    first.currentStepId === second.currentStepId
  );
}

/** The task after `currentId`, wrapping to the oldest, and skipping `decidedIds`. */
export function findNextTaskId(
  taskIds: string[],
  currentId: string,
  decidedIds: ReadonlySet<string>,
): string | undefined {
  const laterIds = taskIds.slice(taskIds.indexOf(currentId) + 1);
  return [...laterIds, ...taskIds].find(
    id => id !== currentId && !decidedIds.has(id),
  );
}
