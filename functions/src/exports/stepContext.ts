import {
  getCalendarDate,
  type DataExport,
  type PageCursor,
  type QuerySpec,
} from '@arzi/domain';
import type { Context } from '../core/context';
import {
  readApplicationPage,
  type ApplicationRecord,
} from '../reports/readApplicationPage';
import type { PartStore } from './createPartStore';

export interface StepLimits {
  pageSize: number;
  /** After this long, a step ends at its next checkpoint. */
  maxDurationMs: number;
  /** A part's content before compression. */
  maxContentBytes: number;
}

/** One invocation of an export's job. */
export interface StepContext extends Context {
  /** The checkpoint that the previous step committed. */
  dataExport: DataExport;
  timeZone: string;
  limits: StepLimits;
  store: PartStore;
  isPastDeadline(): boolean;
}

/** The changes that a step makes to the checkpoint. */
export type StepResult = Partial<DataExport>;

export function readExportPage(
  context: StepContext,
  query: QuerySpec,
  cursor: PageCursor | null,
): Promise<ApplicationRecord[]> {
  return readApplicationPage(context, {
    query,
    cursor,
    readerUid: context.dataExport.requestedByUid,
    pageSize: context.limits.pageSize,
  });
}

/** Such as `mh-income-2027-01-11`. */
export function getBaseName(
  { dataExport, timeZone }: StepContext,
  subjectName: string,
) {
  return `${subjectName}-${getCalendarDate(new Date(dataExport.requestedAt), timeZone)}`;
}
