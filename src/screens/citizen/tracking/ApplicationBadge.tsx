import type { Application } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Badge, StatusBadge } from '../../../components';
import { useQueuedReply } from './useQueuedReply';

export function ApplicationBadge({
  application,
}: {
  application: Application;
}) {
  const { t } = useTranslation('tracking');
  const isReplyQueued = useQueuedReply(application.id)?.status === 'pending';
  return isReplyQueued && application.status === 'query_raised' ? (
    <Badge tone="neutral" icon="time-outline" label={t('reply.queuedBadge')} />
  ) : (
    <StatusBadge status={application.status} />
  );
}
