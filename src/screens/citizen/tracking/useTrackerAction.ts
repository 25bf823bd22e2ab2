import { getTrackingStage, type Application } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useClock } from '../../../hooks';
import { useFormat } from '../../../i18n';
import { useQueuedReply } from './useQueuedReply';

/** The props of the tracker's primary button. Undefined while it is the office's turn. */
export function useTrackerAction(application: Application) {
  const { t } = useTranslation('tracking');
  const navigation = useAppNavigation();
  const format = useFormat();
  const now = useClock().now();
  const { id: applicationId, feePaise, documentIds } = application;
  const isReplyQueued = useQueuedReply(applicationId)?.status === 'pending';

  function createPaymentAction(label: string) {
    return {
      label,
      onPress: () => navigation.navigate('Payment', { applicationId }),
    };
  }

  function createDocumentAction(label: string) {
    const documentId = documentIds.output;
    return documentId === undefined
      ? undefined
      : {
          label,
          onPress: () => navigation.navigate('Document', { documentId }),
        };
  }

  switch (getTrackingStage(application, now)) {
    case 'paymentDue':
      return createPaymentAction(
        t('actions.pay', { amount: format.money(feePaise) }),
      );
    case 'paymentFailed':
      return createPaymentAction(t('actions.retryPayment'));
    case 'paymentPending':
      return createPaymentAction(t('actions.checkPayment'));
    case 'question':
    case 'citizenStep':
      return {
        label: t('reply.title'),
        isDisabled: isReplyQueued,
        onPress: () => navigation.navigate('Reply', { applicationId }),
      };
    case 'delivered':
      return createDocumentAction(t('actions.download'));
    case 'rejected':
    case 'appealAllowed':
    case 'appealDismissed':
      return createDocumentAction(t('actions.viewOrder'));
    default:
      return undefined;
  }
}
