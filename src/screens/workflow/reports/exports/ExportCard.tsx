import { getExportStatus, type DataExport } from '@arzi/domain';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, CardText, Row } from '../../../../components';
import { useCatalogue, useClock } from '../../../../hooks';
import { useFormat } from '../../../../i18n';
import { joinDetails } from '../../decision/useTaskLabels';
import { useRangeLabel } from '../RangeFilter';

const STATUS_BADGES = {
  running: { tone: 'info', icon: 'time' },
  done: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'error', icon: 'alert-circle' },
  expired: { tone: 'neutral', icon: 'trash' },
} as const;

function useExportScopeText({ subject, departmentIds }: DataExport): string {
  const { localize } = useFormat();
  const { servicesById, officesById, departmentsById } = useCatalogue();
  const getRangeLabel = useRangeLabel();
  const filters = 'scope' in subject ? subject.scope : subject;
  const officeId = 'officeId' in filters ? filters.officeId : null;
  const departmentNames = departmentIds.map(id => {
    const department = departmentsById.get(id);
    return localize(department?.shortName ?? department?.name);
  });
  return joinDetails([
    filters.serviceId
      ? localize(servicesById.get(filters.serviceId)?.name)
      : departmentNames.join(', '),
    officeId && localize(officesById.get(officeId)?.name),
    'range' in subject && getRangeLabel(subject.range, false),
  ]);
}

interface Props extends PropsWithChildren {
  dataExport: DataExport;
  onPress?(): void;
}

export function ExportCard({ dataExport, onPress, children }: Props) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const status = getExportStatus(dataExport, useClock().now());
  const { subject, reportName, requestedByName, requestedAt } = dataExport;
  return (
    <Card onPress={onPress}>
      <Row>
        <CardText
          title={
            subject.kind === 'serviceReport'
              ? format.localize(reportName ?? undefined)
              : t(`export.kind.${subject.kind}`)
          }
          subtitle={useExportScopeText(dataExport)}
          caption={joinDetails([requestedByName, format.dateTime(requestedAt)])}
          badge={
            <Badge
              {...STATUS_BADGES[status]}
              label={t(`export.status.${status}`)}
            />
          }
        />
      </Row>
      {children}
    </Card>
  );
}
