import {
  applicationSchema,
  createApplicationGroupQuery,
  getTrackingStage,
} from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import {
  useAppNavigation,
  useClock,
  useLiveQuery,
  useOutboxItems,
  useSession,
} from '../../../hooks';
import { useFormat } from '../../../i18n';

/** The newest application that waits for the applicant's reply or payment. */
export function ActionNeededNotice() {
  const { t } = useTranslation('catalogue');
  const navigation = useAppNavigation();
  const format = useFormat();
  const now = useClock().now();
  const outboxItems = useOutboxItems();
  const applications = useLiveQuery(
    createApplicationGroupQuery(useSession().uid, 'needsYou'),
    applicationSchema,
  );
  const application = applications.data?.find(
    candidate =>
      getTrackingStage(candidate, now) !== 'paymentPending' &&
      !outboxItems.some(item => item.groupKey === candidate.id),
  );
  if (!application) {
    return null;
  }

  const isUnpaid = application.status === 'awaiting_payment';
  return (
    <Notice
      tone="attention"
      title={t(isUnpaid ? 'notice.paymentDue' : 'notice.replyNeeded')}
      message={format.localize(application.serviceName)}
      action={{
        label: t(isUnpaid ? 'notice.pay' : 'notice.reply'),
        onPress: () =>
          navigation.navigate(isUnpaid ? 'Payment' : 'Reply', {
            applicationId: application.id,
          }),
      }}
    />
  );
}
