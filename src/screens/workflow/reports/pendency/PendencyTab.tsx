import {
  countPending,
  createRecentRange,
  deriveIndicators,
  getAnalyticsContract,
  getPendencyContract,
  type ReportScope,
} from '@arzi/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, SummaryCard } from '../../../../components';
import { useContractQuery } from '../../../../hooks';
import { useFormat } from '../../../../i18n';
import { ResourceFallback } from '../../../shared/status/ResourceFallback';
import { DailyChart } from '../analytics/DailyChart';
import { formatShare } from '../formatFigures';
import { ReportBody } from '../ReportBody';
import { useToday } from '../useReportScope';
import { AppealsCard, ApplicantCard, StepsCard } from './PendencyCards';

const TREND_DAY_COUNT = 14;

interface Props {
  scope: ReportScope;
  filters: ReactNode;
  onSelectService(serviceId: string): void;
}

export function PendencyTab({ scope, filters, onSelectService }: Props) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const range = createRecentRange(useToday(), TREND_DAY_COUNT);
  const resource = useContractQuery(getPendencyContract, { scope });
  const trend = useContractQuery(getAnalyticsContract, { scope, range });
  const { onTimeShare } = deriveIndicators(trend.data?.totals ?? {});

  function refreshAll() {
    resource.refresh();
    trend.refresh();
  }

  return (
    <ReportBody resource={resource} header={filters} onRefresh={refreshAll}>
      {pendency => (
        <>
          <SummaryCard
            figures={[
              {
                label: t('pending'),
                value: format.number(countPending(pendency)),
              },
              {
                label: t('overdue'),
                value: format.number(pendency.overdueCount),
              },
              { label: t('onTime'), value: formatShare(onTimeShare) },
            ]}
          />
          {countPending(pendency) === 0 ? (
            <EmptyState
              tone="success"
              icon="checkmark-done-outline"
              title={t('pendency.emptyTitle')}
              message={t('pendency.emptyMessage')}
            />
          ) : (
            <>
              <StepsCard
                pendency={pendency}
                scope={scope}
                onSelectService={onSelectService}
              />
              <ApplicantCard pendency={pendency} scope={scope} />
            </>
          )}
          <AppealsCard pendency={pendency} scope={scope} />
          <Card title={t('range.recent', { count: TREND_DAY_COUNT })}>
            {trend.data ? (
              <DailyChart
                days={trend.data.days}
                seriesKeys={['received', 'disposed']}
              />
            ) : (
              <ResourceFallback resource={trend} />
            )}
          </Card>
        </>
      )}
    </ReportBody>
  );
}
