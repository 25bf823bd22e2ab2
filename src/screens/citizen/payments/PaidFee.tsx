import type { Application, Payment } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, ResultScreen } from '../../../components';
import { useAppNavigation, useSession } from '../../../hooks';
import { useFormat } from '../../../i18n';
import { PrintButton } from '../operator/PrintButton';
import { PaymentDetails } from './PaymentDetails';
import { RefundNotices } from './PaymentNotices';

interface Props {
  application: Application;
}

function ApplicantFooter({ application }: Props) {
  const { t } = useTranslation('payments');
  const navigation = useAppNavigation();
  const documentId = application.documentIds.receipt;
  return (
    <>
      <Button
        variant="secondary"
        icon="receipt-outline"
        label={t(documentId ? 'paid.viewReceipt' : 'paid.preparingReceipt')}
        isDisabled={documentId === undefined}
        onPress={() =>
          documentId && navigation.navigate('Document', { documentId })
        }
      />
      <Button
        label={t('paid.track')}
        onPress={() =>
          navigation.popTo('Tracker', { applicationId: application.id })
        }
      />
    </>
  );
}

function OperatorFooter({ application }: Props) {
  const { t } = useTranslation('operator');
  const navigation = useAppNavigation();
  const { serviceId, mode } = application;

  // Resetting drops every screen that shows this applicant.
  function startNextApplicant() {
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Home' },
        { name: 'Apply', params: { serviceId, mode } },
      ],
    });
  }

  return (
    <>
      <ButtonRow>
        <PrintButton application={application} purpose="ack" />
        <PrintButton application={application} purpose="receipt" />
      </ButtonRow>
      <Button label={t('nextApplicant')} onPress={startNextApplicant} />
    </>
  );
}

export function PaidFee({
  application,
  payment,
}: Props & { payment: Payment | undefined }) {
  const { t } = useTranslation('payments');
  const navigation = useAppNavigation();
  const format = useFormat();
  const isOperator = useSession().uid === application.operatorUid;
  const Footer = isOperator ? OperatorFooter : ApplicantFooter;
  const subjectRows = [
    {
      label: t('details.service'),
      value: format.localize(application.serviceName),
    },
    { label: t('details.application'), value: application.number },
  ];
  return (
    <ResultScreen
      tone="success"
      icon="checkmark"
      title={t('paid.title')}
      onBack={navigation.goBack}
      footer={<Footer application={application} />}
    >
      <RefundNotices application={application} />
      {payment && (
        <PaymentDetails payment={payment} subjectRows={subjectRows} />
      )}
    </ResultScreen>
  );
}
