import {
  createServiceReportQuery,
  mergeGroups,
  sortGroups,
  sumGroups,
  type ReportGroup,
  type ServiceReportRequest,
} from '@arzi/domain';
import {
  compileServiceReport,
  type CompiledReport,
} from '../reports/readServiceReport';
import { REPORT_TEXTS, type ReportTexts } from '../reports/texts';
import { createPartBuffer } from './createPartBuffer';
import { formatCsvFile, formatCsvRow } from './csv';
import {
  getBaseName,
  readExportPage,
  type StepContext,
  type StepResult,
} from './stepContext';
import { saveCsv } from './writeOverviewReports';

function listSummaryRows(
  { groupColumn, sumColumns }: CompiledReport,
  groups: ReportGroup[],
  texts: ReportTexts,
) {
  const total = { ...sumGroups(groups), value: texts.total };
  return [
    [
      groupColumn?.label ?? '',
      texts.count,
      ...sumColumns.map(sum => sum.label),
    ],
    ...[...(groupColumn ? sortGroups(groups) : []), total].map(
      ({ value, count, sums }) => [value ?? texts.other, count, ...sums],
    ),
  ];
}

/** Writes the rows of as many pages as the step has time for, and after the last page the summary. */
export async function writeServiceReport(
  context: StepContext,
  request: ServiceReportRequest,
): Promise<StepResult> {
  const { dataExport, limits, store } = context;
  const { tenantId, language, serviceVersion } = dataExport;
  const report = await compileServiceReport(context, {
    ...request,
    tenantId,
    language,
    version: Number(serviceVersion),
  });
  const subjectName = `${request.serviceId}-${request.reportId}`;
  const header = formatCsvFile([report.columns.map(column => column.label)]);
  const buffer = createPartBuffer(limits.maxContentBytes, entries =>
    store.saveNumberedPart(
      getBaseName(context, subjectName),
      'csv',
      Buffer.concat(Object.values(entries)),
    ),
  );

  let { cursor, readCount, groups } = dataExport;
  let hasMorePages: boolean;
  do {
    const query = createServiceReportQuery(request);
    const page = await readExportPage(context, query, cursor);
    const records = page.filter(report.isIncluded);
    for (const record of records) {
      const row = formatCsvRow(report.createCells(record));
      await buffer.append('rows.csv', row, header);
    }
    groups = mergeGroups([...groups, ...records.map(report.createGroup)]);
    readCount += page.length;
    cursor = page.at(-1)?.cursor ?? cursor;
    hasMorePages = page.length === limits.pageSize;
  } while (hasMorePages && !context.isPastDeadline());
  await buffer.flush();

  if (hasMorePages) {
    return { cursor, readCount, groups };
  }
  await saveCsv(
    context,
    `${subjectName}-summary`,
    listSummaryRows(report, groups, REPORT_TEXTS[language]),
  );
  // The groups quote form data, and the export's record outlives its files.
  return { status: 'done', readCount, groups: [] };
}
