import { createRecentRange, type DateRange } from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, Tabs } from '../../../components';
import { StatusBanner } from '../../shared/status/StatusBanner';
import { AnalyticsTab } from './analytics/AnalyticsTab';
import { ExportSheet } from './exports/ExportSheet';
import { FilterRow } from './FilterRow';
import { PendencyTab } from './pendency/PendencyTab';
import { DEFAULT_DAY_COUNT, RangeFilter } from './RangeFilter';
import { ScopeFilters } from './ScopeFilters';
import { ServiceReportsTab } from './serviceReports/ServiceReportsTab';
import { useReportScope, useToday } from './useReportScope';

const TAB_KEYS = ['pendency', 'analytics', 'serviceReports'] as const;

export function ReportsScreen() {
  const { t } = useTranslation(['reports', 'common']);
  const scopeState = useReportScope();
  const { scope } = scopeState;
  const today = useToday();
  const [tabKey, setTabKey] = useState<(typeof TAB_KEYS)[number]>('pendency');
  const [selectedRange, setSelectedRange] = useState<DateRange>();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const range = selectedRange ?? createRecentRange(today, DEFAULT_DAY_COUNT);

  const filters = (
    <FilterRow>
      {tabKey === 'analytics' && (
        <RangeFilter range={range} onChange={setSelectedRange} />
      )}
      <ScopeFilters {...scopeState} />
    </FilterRow>
  );
  const subjects = {
    pendency: { kind: 'pendency', scope },
    analytics: { kind: 'analytics', scope, range },
    serviceReports: undefined,
  } as const;

  return (
    <Screen
      isTabRoot
      isScrollable={false}
      background="muted"
      title={t('common:tabs.reports')}
      banner={<StatusBanner />}
      actions={
        <Button
          variant="link"
          icon="download-outline"
          label={t('export.action')}
          onPress={() => setIsExportOpen(true)}
        />
      }
      headerContent={
        <Tabs
          tabs={TAB_KEYS.map(key => ({ key, label: t(`tab.${key}`) }))}
          selectedKey={tabKey}
          onSelect={setTabKey}
        />
      }
    >
      {tabKey === 'pendency' && (
        <PendencyTab
          scope={scope}
          filters={filters}
          onSelectService={serviceId => scopeState.select({ serviceId })}
        />
      )}
      {tabKey === 'analytics' && (
        <AnalyticsTab scope={scope} range={range} filters={filters} />
      )}
      {tabKey === 'serviceReports' && (
        <ServiceReportsTab scope={scope} filters={filters} />
      )}
      <ExportSheet
        isVisible={isExportOpen}
        subject={subjects[tabKey]}
        onClose={() => setIsExportOpen(false)}
      />
    </Screen>
  );
}
