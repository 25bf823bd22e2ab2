import { useTranslation } from 'react-i18next';
import { Button, Screen, SectionTitle } from '../../../components';
import { useAppNavigation, type Resource } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/stack';
import { ResourceMarker } from '../../shared/status/ResourceMarker';
import { StatusBanner } from '../../shared/status/StatusBanner';
import { AlertsButton } from '../alerts/AlertsButton';
import { FeedbackRow } from '../feedback/FeedbackRow';
import { CollectionCodeCard } from '../operator/CollectionCodeCard';
import { RefundNotices } from '../payments/PaymentNotices';
import { ApplicationLoader, type LoadedApplication } from './ApplicationLoader';
import { OfficeMessage } from './OfficeMessage';
import { TrackerHeadline } from './TrackerHeadline';
import { TrackerMenu } from './TrackerMenu';
import { TrackerNotices } from './TrackerNotices';
import { TrackerTimeline } from './TrackerTimeline';
import { useApplicationTitle } from './useApplicationTitle';
import { useTrackerAction } from './useTrackerAction';

interface Props extends LoadedApplication {
  resource: Resource<unknown>;
}

function Tracker({ resource, ...loaded }: Props) {
  const { t } = useTranslation('tracking');
  const navigation = useAppNavigation();
  const { application } = loaded;
  const title = useApplicationTitle(application);
  const action = useTrackerAction(application);
  return (
    <Screen
      title={title}
      subtitle={application.beneficiary.name}
      onBack={navigation.goBack}
      actions={
        <AlertsButton
          targetType="application"
          targetId={application.id}
          targetName={title}
        />
      }
      onRefresh={resource.refresh}
      banner={<StatusBanner />}
      footer={action && <Button {...action} />}
    >
      <ResourceMarker resource={resource} />
      <TrackerHeadline application={application} />
      <OfficeMessage {...loaded} />
      <TrackerNotices {...loaded} />
      <CollectionCodeCard application={application} />
      <RefundNotices application={application} />
      <SectionTitle title={t('progress')} />
      <TrackerTimeline {...loaded} />
      <FeedbackRow applicationId={application.id} />
      <TrackerMenu application={application} />
    </Screen>
  );
}

export function TrackerScreen({ route }: ScreenProps<'Tracker'>) {
  const { t } = useTranslation('tracking');
  return (
    <ApplicationLoader
      applicationId={route.params.applicationId}
      title={t('application')}
    >
      {(loaded, resource) => <Tracker {...loaded} resource={resource} />}
    </ApplicationLoader>
  );
}
