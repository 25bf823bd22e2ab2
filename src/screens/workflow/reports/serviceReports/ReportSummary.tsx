import {
  convertRupeesToPaise,
  sortGroups,
  sumGroups,
  type ReportCell,
  type ReportColumn,
  type ServiceReportResult,
} from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  KeyValueList,
  SummaryCard,
} from '../../../../components';
import { useFormat } from '../../../../i18n';
import { joinDetails } from '../../decision/useTaskLabels';
import { RankedBars } from '../RankedBars';

const INITIAL_GROUP_COUNT = 10;

export function useCellFormat() {
  const format = useFormat();
  return ({ type }: ReportColumn, cell: ReportCell = ''): string => {
    if (typeof cell === 'number') {
      return type === 'rupees'
        ? format.money(convertRupeesToPaise(cell))
        : format.number(cell);
    }
    return type === 'date' && /^\d{4}-\d\d-\d\d$/.test(cell)
      ? format.calendarDate(cell, 'short')
      : cell;
  };
}

export function ReportSummary({ result }: { result: ServiceReportResult }) {
  const { t } = useTranslation(['reports', 'common']);
  const format = useFormat();
  const formatCell = useCellFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const { groups, groupColumn, sumColumns } = result;
  const total = sumGroups(groups);
  const listSums = (sums: number[]) =>
    sumColumns.map((column, index) => ({
      label: column.label,
      value: formatCell(column, sums[index]),
    }));

  function createBars(column: ReportColumn) {
    return sortGroups(groups)
      .slice(0, isExpanded ? undefined : INITIAL_GROUP_COUNT)
      .map(({ value, count, sums }) => ({
        label:
          value === null
            ? t('serviceReport.others')
            : formatCell(column, value) || t('serviceReport.notGiven'),
        count,
        caption: joinDetails(
          listSums(sums).map(sum => `${sum.label}: ${sum.value}`),
        ),
      }));
  }

  return (
    <>
      <SummaryCard
        figures={[
          {
            label: t('serviceReport.count'),
            value: format.number(total.count),
          },
        ]}
      />
      {sumColumns.length > 0 && (
        <Card title={t('serviceReport.totals')}>
          <KeyValueList rows={listSums(total.sums)} />
        </Card>
      )}
      {groupColumn && (
        <Card title={groupColumn.label}>
          <RankedBars bars={createBars(groupColumn)} />
          {!isExpanded && groups.length > INITIAL_GROUP_COUNT && (
            <Button
              variant="link"
              label={t('common:viewAll')}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </Card>
      )}
    </>
  );
}
