import { createExportsQuery, localizeText } from '@arzi/domain';
import type { Locator } from 'playwright-core';
import { remoteCommands } from '../../commands/remoteCommands';
import type { Scenario, ScenarioContext } from '../scenario';
import { createScreenDriver } from '../screenDriver';

function getText({ page, t }: ScenarioContext, key: string) {
  return page.getByText(t(`reports:${key}`), { exact: true }).last();
}

async function scrollToTop(locator: Locator) {
  await locator.evaluate(element => element.scrollIntoView());
}

async function openTab(
  context: ScenarioContext,
  tabKey: string,
  tenant = 'mh',
) {
  const { open, page, t } = context;
  await open({ variant: 'workflow', login: `${tenant}-admin`, tenant });
  for (const key of ['common:tabs.reports', `reports:tab.${tabKey}`]) {
    await page.getByRole('tab', { name: t(key), exact: true }).click();
  }
}

async function capturePendency(context: ScenarioContext) {
  const { page, t, capture } = context;
  await openTab(context, 'pendency');
  await page.getByRole('slider').waitFor();
  await capture('reports-pendency');
  await scrollToTop(getText(context, 'pendency.applicantTitle'));
  await capture('reports-pendency-applicant');
  await page
    .getByRole('button', {
      name: new RegExp(`^${t('reports:category.office')}, `),
    })
    .first()
    .click();
  await page.getByText(/^MH-/).first().waitFor();
  await capture('reports-cell');
}

async function captureAnalytics(context: ScenarioContext) {
  const { page, t, capture } = context;
  await openTab(context, 'analytics');
  await getText(context, 'analytics.flowTitle').waitFor();
  await page.getByRole('slider').first().click();
  await capture('reports-analytics');
  await scrollToTop(page.getByRole('slider').last());
  await capture('reports-analytics-indicators');
  await scrollToTop(getText(context, 'analytics.balanceTitle'));
  await capture('reports-analytics-table');
  await page
    .getByRole('button', { name: t('reports:range.recent', { count: 30 }) })
    .click();
  await getText(context, 'range.apply').waitFor();
  await capture('reports-date-range');
}

async function captureServiceReport(context: ScenarioContext) {
  const { page, capture, language } = context;
  const version = await remoteCommands.readDocument(
    'services/mh-income/versions/1',
  );
  await openTab(context, 'serviceReports');
  const entry = page.getByText(
    localizeText(version?.reports[0].name, language),
  );
  await entry.waitFor();
  await capture('reports-service-reports');
  await entry.click();
  await getText(context, 'serviceReport.rowsTitle').waitFor();
  await capture('reports-service-report');
  await scrollToTop(getText(context, 'serviceReport.rowsTitle'));
  await capture('reports-service-report-rows');
}

async function captureExport(context: ScenarioContext) {
  const { page, capture, language } = context;
  const desk = createScreenDriver(context);
  const service = await remoteCommands.readDocument('services/mh-income');
  await remoteCommands.deleteCollection('exports');
  await openTab(context, 'pendency');
  await desk.press('reports:export.action');
  await getText(context, 'export.listLink').waitFor();
  await capture('reports-export-sheet');
  await getText(context, 'export.listLink').click();
  await getText(context, 'export.emptyTitle').waitFor();
  await capture('reports-exports-empty');
  await desk.press('reports:export.start');
  await page
    .getByRole('radio', { name: localizeText(service?.name, language) })
    .click();
  await desk.press('reports:export.start');
  await page.getByText(/manifest\.json/).waitFor();
  await capture('reports-export-ready');

  const [dataExport] = await remoteCommands.listDocuments(
    createExportsQuery(['mh-revenue']),
  );
  const changesByState = {
    running: { status: 'running', readCount: 4200, expectedCount: 11_480 },
    failed: { status: 'failed' },
    expired: { status: 'done', requestedAt: '2026-01-05T05:00:00Z' },
    otherOwner: {
      requestedByUid: 'other',
      requestedAt: dataExport?.requestedAt,
    },
  };
  for (const [state, changes] of Object.entries(changesByState)) {
    await remoteCommands.mergeDocument(`exports/${dataExport?.id}`, changes);
    await getText(context, `export.notice.${state}`).waitFor();
    await capture(`reports-export-${state}`);
  }
  await desk.press('common:back');
  await capture('reports-exports');
}

async function captureEmptyStates(context: ScenarioContext) {
  const { page, t, capture } = context;
  const openOtherTab = (tabKey: string) =>
    page.getByRole('tab', { name: t(`reports:tab.${tabKey}`) }).click();
  await openTab(context, 'pendency', 'tn');
  await page.getByRole('slider').waitFor();
  await capture('reports-pendency-empty');
  await openOtherTab('serviceReports');
  await getText(context, 'serviceReport.noneTitle').waitFor();
  await capture('reports-service-reports-empty');
  await page.context().setOffline(true);
  await openOtherTab('analytics');
  await page.getByRole('button', { name: t('common:retry') }).waitFor();
  await capture('reports-offline');
}

export const scenarios: Scenario[] = [
  { name: 'reports-pendency', run: capturePendency },
  { name: 'reports-analytics', run: captureAnalytics },
  { name: 'reports-service-report', run: captureServiceReport },
  { name: 'reports-export', run: captureExport },
  { name: 'reports-empty', run: captureEmptyStates },
];
