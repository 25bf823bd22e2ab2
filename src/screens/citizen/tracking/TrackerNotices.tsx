import { findAppealRight } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useAppNavigation, useClock } from '../../../hooks';
import { useFormat } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';
import type { LoadedApplication } from './ApplicationLoader';
import { useQueuedReply } from './useQueuedReply';
import { useTenantDirectory } from './useTenantDirectory';
import { useWorkflowNames } from './useWorkflowNames';

function QueuedReplyNotice({ application }: LoadedApplication) {
  const { t } = useTranslation(['tracking', 'errors']);
  const reply = useQueuedReply(application.id);
  if (reply?.refusal) {
    return (
      <Notice
        tone="error"
        title={t('reply.refused')}
        message={t(`errors:${reply.refusal.code}`)}
      />
    );
  }
  return reply ? (
    <Notice tone="neutral" icon="time" message={t('reply.queued')} />
  ) : null;
}

function EscalationNotice({ application, serviceVersion }: LoadedApplication) {
  const { t } = useTranslation('tracking');
  const { getRoleName } = useWorkflowNames(application.tenantId);
  if (application.escalatedAt === null || application.decision !== null) {
    return null;
  }
  const role = getRoleName(serviceVersion.escalation?.role ?? null);
  return (
    <Notice
      tone="info"
      icon="arrow-up-circle"
      title={t('history.escalate')}
      message={role && t('escalated', { role })}
    />
  );
}

function AppealNotice({ application, serviceVersion }: LoadedApplication) {
  const { t } = useTranslation('tracking');
  const navigation = useAppNavigation();
  const format = useFormat();
  const right = findAppealRight(serviceVersion, application, useClock().now());
  return (
    right && (
      <Notice
        tone="attention"
        icon="flag"
        title={t('appeal.offer')}
        message={t('appeal.until', {
          date: format.calendarDate(right.lastDate),
        })}
        action={{
          label: t('appeal.title'),
          onPress: () =>
            navigation.navigate('Appeal', { applicationId: application.id }),
        }}
      />
    )
  );
}

function CollectionNotice({ application }: LoadedApplication) {
  const { t } = useTranslation('tracking');
  const format = useFormat();
  const { tenantId, officeId, kind, status, deliveryMode } = application;
  const office = useTenantDirectory(tenantId).findOffice(officeId);
  const isCollectable =
    kind === 'service' && status === 'delivered' && !application.handedOverAt;
  if (!isCollectable || deliveryMode === 'online') {
    return null;
  }
  const address = joinDetails(
    format.localize(office?.name),
    format.localize(office?.address),
  );
  return (
    <Notice
      tone="info"
      icon="location"
      title={t(`collect.${deliveryMode}`)}
      message={deliveryMode === 'office' ? address : undefined}
    />
  );
}

export function TrackerNotices(props: LoadedApplication) {
  return (
    <>
      <QueuedReplyNotice {...props} />
      <EscalationNotice {...props} />
      <AppealNotice {...props} />
      <CollectionNotice {...props} />
    </>
  );
}
