import {
  ArziError,
  createRowGroup,
  createServiceReportQuery,
  evaluateCondition,
  getCalendarDate,
  listAllFields,
  mergeGroups,
  serviceReportResultSchema,
  type Language,
  type ParsedRequestOf,
  type ResponseOf,
  type Service,
  type ServiceReport,
  type ServiceVersion,
  type getServiceReportPageContract,
} from '@arzi/domain';
import { readServiceVersion } from '../applications/serviceVersions';
import type { CallerContext, Context } from '../core/context';
import { listOffices, readTenant } from './catalogue';
import {
  APPLICATION_PAGE_SIZE,
  readApplicationPage,
  type ApplicationRecord,
} from './readApplicationPage';
import { getAllValues, getColumn, listColumns } from './reportColumns';

/** Keeps 100 rows of 30 columns far below the size limit of a response. */
const MAX_SHOWN_CELL_LENGTH = 300;

export function getReportDefinition(
  { serviceId, version, reports }: ServiceVersion,
  reportId: string,
): ServiceReport {
  const report = reports?.find(({ id }) => id === reportId);
  if (report === undefined) {
    throw new ArziError(
      'not-found',
      `reportId ${reportId} is not in version ${version} of service ${serviceId}`,
    );
  }
  return report;
}

interface ReportSource {
  tenantId: string;
  serviceId: string;
  version: number;
  reportId: string;
  language: Language;
}

/** Prepares a report of one version to run over the applications of every version. */
export async function compileServiceReport(
  context: Context,
  { tenantId, serviceId, version, reportId, language }: ReportSource,
) {
  const [serviceVersion, tenant, offices] = await Promise.all([
    readServiceVersion(context, serviceId, version),
    readTenant(context, tenantId),
    listOffices(context, tenantId),
  ]);
  const report = getReportDefinition(serviceVersion, reportId);
  const { when, statuses, groupBy, sums = [] } = report;
  const today = getCalendarDate(context.now, tenant.timeZone);
  const allColumns = listColumns(
    listAllFields(serviceVersion),
    offices,
    language,
  );
  const columns = report.columns.map(key => getColumn(allColumns, key));
  const groupColumn = groupBy ? getColumn(allColumns, groupBy) : null;
  const sumColumns = sums.map(key => getColumn(allColumns, key));
  return {
    columns,
    groupColumn,
    sumColumns,
    isIncluded: (record: ApplicationRecord) =>
      (!statuses?.length || statuses.includes(record.application.status)) &&
      (!when ||
        evaluateCondition(serviceVersion, when, getAllValues(record), today)),
    createCells: (record: ApplicationRecord) =>
      columns.map(column => column.readCell(record)),
    createGroup: (record: ApplicationRecord) =>
      createRowGroup(
        groupColumn?.readCell(record) ?? '',
        sumColumns.map(column => column.readCell(record)),
      ),
  };
}
export type CompiledReport = Awaited<ReturnType<typeof compileServiceReport>>;

export async function readServiceReportPage(
  context: CallerContext,
  service: Service,
  request: ParsedRequestOf<typeof getServiceReportPageContract>,
  pageSize = APPLICATION_PAGE_SIZE,
): Promise<ResponseOf<typeof getServiceReportPageContract>> {
  const [report, page] = await Promise.all([
    compileServiceReport(context, {
      ...request,
      tenantId: service.tenantId,
      version: service.currentVersion,
    }),
    readApplicationPage(context, {
      query: createServiceReportQuery(request),
      readerUid: context.caller.uid,
      cursor: request.cursor,
      pageSize,
    }),
  ]);
  const records = page.filter(report.isIncluded);
  const rows = records.slice(0, request.maxRowCount).map(record => ({
    applicationId: record.application.id,
    cells: report
      .createCells(record)
      .map(cell =>
        typeof cell === 'string' ? cell.slice(0, MAX_SHOWN_CELL_LENGTH) : cell,
      ),
  }));
  const groups = mergeGroups(records.map(report.createGroup), Infinity);
  return {
    // Parsing drops the functions of the report and its columns.
    ...serviceReportResultSchema.parse({ ...report, groups, rows }),
    readCount: page.length,
    nextCursor: page[pageSize - 1]?.cursor ?? null,
  };
}
