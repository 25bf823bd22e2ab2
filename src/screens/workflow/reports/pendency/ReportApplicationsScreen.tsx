import {
  applicationSchema,
  createOverdueQuery,
  createPendencyCellQuery,
  getAgeDays,
  getApplicantWaitDays,
  type Application,
} from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CardText,
  EmptyState,
  List,
  Row,
  Screen,
  Text,
} from '../../../../components';
import {
  useAppNavigation,
  useApplicationVersion,
  useCatalogue,
  useClock,
  useLiveQuery,
} from '../../../../hooks';
import { useFormat } from '../../../../i18n';
import type { ScreenProps } from '../../../../navigation/stack';
import { ResourceMarker } from '../../../shared/status/ResourceMarker';
import { StatusBanner } from '../../../shared/status/StatusBanner';
import { DeadlineBadge } from '../../decision/DeadlineBadge';
import { joinDetails, useTaskLabels } from '../../decision/useTaskLabels';

function PendingCard({ application }: { application: Application }) {
  const { t } = useTranslation('reports');
  const { localize } = useFormat();
  const navigation = useAppNavigation();
  const now = useClock().now();
  const office = useCatalogue().officesById.get(application.officeId ?? '');
  const { describeTask } = useTaskLabels();
  const serviceVersion = useApplicationVersion(application).data;
  const waitDays = Math.round(getApplicantWaitDays(application, now));
  return (
    <Card
      onPress={() =>
        navigation.navigate('TaskDetail', { applicationId: application.id })
      }
    >
      <Row>
        <CardText
          title={application.beneficiary.name}
          subtitle={describeTask(application, serviceVersion)}
          caption={joinDetails([application.number, localize(office?.name)])}
          badge={<DeadlineBadge task={application} />}
        />
      </Row>
      <Text variant="captionStrong">
        {joinDetails([
          t('list.age', { count: getAgeDays(application, now) }),
          waitDays > 0 && t('list.applicantWait', { count: waitDays }),
        ])}
      </Text>
    </Card>
  );
}

export function ReportApplicationsScreen({
  route: { params },
  navigation,
}: ScreenProps<'ReportApplications'>) {
  const { t } = useTranslation('reports');
  const query = useLiveQuery(
    'cell' in params
      ? createPendencyCellQuery(params.cell, params.today)
      : createOverdueQuery(params.overdueScope, params.today),
    applicationSchema,
  );
  return (
    <Screen
      isScrollable={false}
      background="muted"
      title={params.title}
      subtitle={params.subtitle}
      banner={<StatusBanner />}
      onBack={navigation.goBack}
    >
      <List
        {...query.listProps}
        header={<ResourceMarker resource={query} />}
        getKey={application => application.id}
        renderItem={application => <PendingCard application={application} />}
        empty={
          <EmptyState
            tone="success"
            icon="checkmark-done-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
