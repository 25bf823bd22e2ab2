import {
  AGE_BANDS,
  convertPaiseToRupees,
  deriveIndicators,
  localizeText,
  sumCounts,
  type AnalyticsRequest,
  type ReportCell,
  type ReportScope,
} from '@arzi/domain';
import { listOffices } from '../reports/catalogue';
import { readAnalytics } from '../reports/readAnalytics';
import { readPendency } from '../reports/readPendency';
import { REPORT_TEXTS } from '../reports/texts';
import { formatCsvFile } from './csv';
import { getBaseName, type StepContext, type StepResult } from './stepContext';

export function saveCsv(
  context: StepContext,
  subjectName: string,
  rows: ReportCell[][],
): Promise<void> {
  return context.store.savePart(
    getBaseName(context, subjectName),
    'csv',
    Buffer.from(formatCsvFile(rows)),
  );
}

function roundFigure(value: number | null): ReportCell {
  return value === null ? '' : Number(value.toFixed(2));
}

/** Lists the steps of every service, where the app shows those of the busiest. */
export async function writePendency(
  context: StepContext,
  scope: ReportScope,
): Promise<StepResult> {
  const { tenantId, language } = context.dataExport;
  const texts = REPORT_TEXTS[language];
  const pendency = await readPendency(context, tenantId, scope, Infinity);
  const createRow = (service: string, step: string, bandCounts: number[]) => [
    service,
    step,
    ...bandCounts,
    sumCounts(bandCounts),
  ];
  await saveCsv(context, 'pendency', [
    [
      texts.service,
      texts.step,
      ...AGE_BANDS.map(band => texts.band[band.id]),
      texts.total,
    ],
    ...pendency.services.flatMap(({ name, steps }) =>
      (steps ?? []).map(step =>
        createRow(
          localizeText(name, language),
          localizeText(step.name, language),
          step.bandCounts,
        ),
      ),
    ),
    ...(['office', 'payment', 'reply', 'appeal'] as const).map(category =>
      createRow(
        texts.total,
        texts.category[category],
        pendency.bandCountsByCategory[category],
      ),
    ),
  ]);
  return { status: 'done' };
}

export async function writeAnalytics(
  context: StepContext,
  request: AnalyticsRequest,
): Promise<StepResult> {
  const { tenantId, language } = context.dataExport;
  const texts = REPORT_TEXTS[language];
  const [{ days, totals, overdueByOffice }, offices] = await Promise.all([
    readAnalytics(context, tenantId, request),
    listOffices(context, tenantId),
  ]);
  const figures = deriveIndicators(totals);
  const { onTimeShare } = figures;
  const getOfficeName = (officeId: string | null) =>
    localizeText(offices.find(({ id }) => id === officeId)?.name, language) ||
    texts.noOffice;

  await saveCsv(context, 'analytics', [
    [texts.date, texts.opening, texts.received, texts.disposed, texts.closing],
    ...days.map(({ date, opening, received, disposed, closing }) => [
      date,
      opening,
      received,
      disposed,
      closing,
    ]),
  ]);
  await saveCsv(context, 'analytics-summary', [
    [texts.indicator, texts.value],
    [texts.received, figures.received],
    [texts.disposed, figures.disposed],
    [texts.status.approved, figures.approved],
    [texts.status.rejected, figures.rejected],
    [texts.status.withdrawn, figures.withdrawn],
    [texts.onTimePercent, roundFigure(onTimeShare && onTimeShare * 100)],
    [texts.averageDecisionDays, roundFigure(figures.averageDecisionDays)],
    [texts.fees, convertPaiseToRupees(figures.feesPaise)],
    [texts.feedbackCount, figures.feedbackCount],
    [texts.averageRating, roundFigure(figures.averageRating)],
    ...overdueByOffice.map(({ officeId, overdueCount }) => [
      `${texts.overdue}: ${getOfficeName(officeId)}`,
      overdueCount,
    ]),
  ]);
  return { status: 'done' };
}
