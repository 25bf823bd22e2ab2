import {
  createRecentRange,
  sumGroups,
  type DateRange,
  type ServiceReportResult,
} from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  KeyValueList,
  List,
  Notice,
  Screen,
  SectionTitle,
  Text,
} from '../../../../components';
import { useCatalogue } from '../../../../hooks';
import { useFormat } from '../../../../i18n';
import type { ScreenProps } from '../../../../navigation/stack';
import { ResourceMarker } from '../../../shared/status/ResourceMarker';
import { StatusBanner } from '../../../shared/status/StatusBanner';
import { useStartExport } from '../exports/useStartExport';
import { FilterRow } from '../FilterRow';
import { DEFAULT_DAY_COUNT, RangeFilter } from '../RangeFilter';
import { OfficeFilter } from '../ScopeFilters';
import { useToday } from '../useReportScope';
import { ReportSummary, useCellFormat } from './ReportSummary';
import { useServiceReport } from './useServiceReport';

function RowsHeading({ result }: { result: ServiceReportResult }) {
  const { t } = useTranslation('reports');
  const shownCount = result.rows.length;
  return (
    <>
      <SectionTitle title={t('serviceReport.rowsTitle')} />
      {sumGroups(result.groups).count > shownCount && (
        <Text variant="small" color="secondaryText">
          {t('serviceReport.truncated', { shownCount })}
        </Text>
      )}
    </>
  );
}

export function ServiceReportScreen({
  route: { params },
  navigation,
}: ScreenProps<'ServiceReport'>) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const formatCell = useCellFormat();
  const today = useToday();
  const { serviceId, reportId } = params;
  const service = useCatalogue().servicesById.get(serviceId);
  const [officeId, setOfficeId] = useState(params.officeId);
  const [range, setRange] = useState<DateRange | null>(() =>
    createRecentRange(today, DEFAULT_DAY_COUNT),
  );
  const request = { serviceId, reportId, officeId, range };
  const { resource, readCount } = useServiceReport(request);
  const startExport = useStartExport();
  const result = resource.data;

  const header = (
    <>
      <FilterRow>
        <RangeFilter
          range={range}
          onChange={setRange}
          onClear={() => setRange(null)}
        />
        <OfficeFilter officeId={officeId} onChange={setOfficeId} />
      </FilterRow>
      <ResourceMarker resource={resource} />
      {readCount > 0 && (
        <Notice
          tone="info"
          message={t('serviceReport.progress', {
            number: format.number(readCount),
          })}
        />
      )}
      {result && result.rows.length > 0 && (
        <>
          <ReportSummary result={result} />
          <RowsHeading result={result} />
        </>
      )}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      background="muted"
      title={params.title}
      subtitle={format.localize(service?.name)}
      banner={<StatusBanner />}
      onBack={navigation.goBack}
      footer={
        <>
          {startExport.errorMessage && (
            <Notice tone="error" message={startExport.errorMessage} />
          )}
          <Button
            icon="download-outline"
            label={t('export.csv')}
            isBusy={startExport.isBusy}
            onPress={() =>
              startExport.run({ ...request, kind: 'serviceReport' })
            }
          />
        </>
      }
    >
      <List
        items={result?.rows}
        errorMessage={resource.errorMessage}
        onRetry={resource.refresh}
        onRefresh={resource.refresh}
        header={header}
        getKey={row => row.applicationId}
        renderItem={({ applicationId, cells }) => (
          <Card
            onPress={() => navigation.navigate('TaskDetail', { applicationId })}
          >
            <KeyValueList
              rows={(result?.columns ?? []).map((column, index) => ({
                label: column.label,
                value:
                  formatCell(column, cells[index]) ||
                  t('serviceReport.notGiven'),
              }))}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="search-outline"
            title={t('serviceReport.emptyTitle')}
            message={t('serviceReport.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
