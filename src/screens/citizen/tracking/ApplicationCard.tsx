import { getProgress, getTrackingStage, type Application } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { ListCard, ProgressBar, Row, Text } from '../../../components';
import {
  useAppNavigation,
  useApplicationVersion,
  useCatalogue,
  useClock,
} from '../../../hooks';
import { useFormat } from '../../../i18n';
import { ApplicationBadge } from './ApplicationBadge';
import { useApplicationTitle } from './useApplicationTitle';

interface Props {
  application: Application;
}

function KeyDate({ application }: Props) {
  const { t } = useTranslation('tracking');
  const format = useFormat();
  const now = useClock().now();
  const { decision, query, status, dueDate, submittedAt } = application;
  const isOverdue = getTrackingStage(application, now) === 'overdue';

  function getText() {
    if (decision) {
      return format.relativeDay(decision.at, now);
    }
    if (query) {
      return t('list.asked', { date: format.shortDate(query.raisedAt) });
    }
    if (status === 'awaiting_payment') {
      return format.relativeDay(submittedAt, now);
    }
    const date = format.calendarDate(dueDate, 'short');
    return t(isOverdue ? 'list.overdue' : 'list.due', { date });
  }

  return (
    <Text variant="small" color={isOverdue ? 'error' : 'secondaryText'}>
      {getText()}
    </Text>
  );
}

export function ApplicationCard({ application }: Props) {
  const { t } = useTranslation('tracking');
  const navigation = useAppNavigation();
  const title = useApplicationTitle(application);
  const { servicesById, departmentsById } = useCatalogue();
  const undecidedApplication = application.decision ? null : application;
  const serviceVersion = useApplicationVersion(undecidedApplication).data;
  const icon = servicesById.get(application.serviceId)?.icon ?? 'document-text';
  return (
    <ListCard
      icon={application.kind === 'appeal' ? 'flag-outline' : `${icon}-outline`}
      tint={departmentsById.get(application.departmentId)?.tint}
      title={title}
      subtitle={application.beneficiary.name}
      caption={application.number}
      onPress={() =>
        navigation.navigate('Tracker', { applicationId: application.id })
      }
    >
      {undecidedApplication && (
        <ProgressBar
          label={t('progress')}
          progress={
            serviceVersion ? getProgress(serviceVersion, application) : 0
          }
        />
      )}
      <Row gap="sm" isSpread isWrapping>
        <ApplicationBadge application={application} />
        <KeyDate application={application} />
      </Row>
    </ListCard>
  );
}
