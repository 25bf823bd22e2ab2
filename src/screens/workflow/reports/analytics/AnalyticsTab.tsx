import {
  deriveIndicators,
  getAnalyticsContract,
  type Analytics,
  type DateRange,
  type ReportScope,
} from '@arzi/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  KeyValueList,
  Row,
  StatCard,
  SummaryCard,
  Text,
} from '../../../../components';
import {
  useAppNavigation,
  useCatalogue,
  useContractQuery,
} from '../../../../hooks';
import { useFormat } from '../../../../i18n';
import { formatAverage, formatShare } from '../formatFigures';
import { RankedBars } from '../RankedBars';
import { ReportBody } from '../ReportBody';
import { useToday } from '../useReportScope';
import { DailyChart } from './DailyChart';
import { DailyFigures } from './DailyFigures';

function IndicatorCards({ analytics }: { analytics: Analytics }) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const figures = deriveIndicators(analytics.totals);
  return (
    <Row isWrapping>
      <StatCard
        icon="checkmark-circle"
        tint="green"
        label={t('analytics.onTime')}
        value={formatShare(figures.onTimeShare)}
        caption={t('analytics.decisionCount', { count: figures.decidedCount })}
      />
      <StatCard
        icon="time"
        tint="blue"
        label={t('analytics.decisionDays')}
        value={formatAverage(figures.averageDecisionDays)}
        caption={t('analytics.average')}
      />
      <StatCard
        icon="wallet"
        tint="purple"
        label={t('analytics.fees')}
        value={format.money(figures.feesPaise)}
      />
      <StatCard
        icon="star"
        label={t('analytics.rating')}
        value={formatAverage(figures.averageRating)}
        caption={t('analytics.ratingCount', { count: figures.feedbackCount })}
      />
    </Row>
  );
}

function BalanceCard({
  analytics: { days, totals },
}: {
  analytics: Analytics;
}) {
  const { t } = useTranslation(['reports', 'common']);
  const { number } = useFormat();
  const figures = deriveIndicators(totals);
  return (
    <Card title={t('analytics.balanceTitle')}>
      <KeyValueList
        rows={[
          {
            label: t('analytics.opening'),
            value: number(days[0]?.opening ?? 0),
          },
          {
            label: t('daily.received'),
            value: `+ ${number(figures.received)}`,
          },
          ...(['approved', 'rejected', 'withdrawn'] as const).map(outcome => ({
            label: t(`common:status.${outcome}`),
            value: `− ${number(figures[outcome])}`,
          })),
          {
            label: t('analytics.closing'),
            value: number(days.at(-1)?.closing ?? 0),
            isTotal: true,
          },
        ]}
      />
    </Card>
  );
}

function OverdueCard({
  analytics,
  scope,
}: {
  analytics: Analytics;
  scope: ReportScope;
}) {
  const { t } = useTranslation('reports');
  const { localize } = useFormat();
  const { officesById } = useCatalogue();
  const navigation = useAppNavigation();
  const today = useToday();
  const bars = analytics.overdueByOffice.map(({ officeId, overdueCount }) => {
    if (officeId === null) {
      return { label: t('analytics.noOffice'), count: overdueCount };
    }
    const label = localize(officesById.get(officeId)?.name);
    return {
      label,
      count: overdueCount,
      onPress: () =>
        navigation.navigate('ReportApplications', {
          title: t('overdue'),
          subtitle: label,
          overdueScope: { ...scope, officeId },
          today,
        }),
    };
  });
  return (
    <Card title={t('analytics.overdueTitle')}>
      <RankedBars bars={bars} />
      {bars.length === 0 && (
        <Text variant="small" color="secondaryText">
          {t('analytics.noOverdue')}
        </Text>
      )}
    </Card>
  );
}

interface Props {
  scope: ReportScope;
  range: DateRange;
  filters: ReactNode;
}

export function AnalyticsTab({ scope, range, filters }: Props) {
  const { t } = useTranslation('reports');
  const { number } = useFormat();
  const resource = useContractQuery(getAnalyticsContract, { scope, range });
  return (
    <ReportBody resource={resource} header={filters}>
      {analytics => {
        const { days, totals } = analytics;
        return (
          <>
            <SummaryCard
              figures={[
                {
                  label: t('daily.received'),
                  value: number(totals.received ?? 0),
                },
                {
                  label: t('daily.disposed'),
                  value: number(totals.disposed ?? 0),
                },
                {
                  label: t('pending'),
                  value: number(days.at(-1)?.closing ?? 0),
                },
              ]}
            />
            <Card title={t('analytics.flowTitle')}>
              <DailyChart days={days} seriesKeys={['received', 'disposed']} />
            </Card>
            <Card title={t('analytics.pendingTitle')}>
              <DailyChart days={days} seriesKeys={['closing']} />
            </Card>
            <IndicatorCards analytics={analytics} />
            <OverdueCard analytics={analytics} scope={scope} />
            <BalanceCard analytics={analytics} />
            <DailyFigures days={days} />
          </>
        );
      }}
    </ReportBody>
  );
}
