import { hasSameName, type Application } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { KeyValueList, ReferenceCard } from '../../../components';
import { useSession } from '../../../hooks';
import { useCopyText } from '../../../hooks/useCopyText';
import { useFormat } from '../../../i18n';

export function ApplicationNumberCard({
  application,
}: {
  application: Application;
}) {
  const { t } = useTranslation('tracking');
  const format = useFormat();
  const copyText = useCopyText();
  const { profile } = useSession();
  const isForSelf = profile && hasSameName(profile, application.beneficiary);
  const beneficiaryRow = {
    label: t('facts.beneficiary'),
    value: application.beneficiary.name,
  };

  function formatFeeStatus({ feePaise, paymentStatus }: Application) {
    if (feePaise === 0) {
      return t('fee.none');
    }
    const amount = format.money(feePaise);
    return t(paymentStatus === 'success' ? 'fee.paid' : 'fee.unpaid', {
      amount,
    });
  }

  return (
    <ReferenceCard
      label={t('facts.number')}
      reference={application.number}
      onCopy={() => copyText(application.number)}
    >
      <KeyValueList
        rows={[
          {
            label: t('facts.service'),
            value: format.localize(application.serviceName),
          },
          ...(isForSelf ? [] : [beneficiaryRow]),
          {
            label: t('facts.submitted'),
            value: format.calendarDate(application.submittedOn),
          },
          { label: t('facts.fee'), value: formatFeeStatus(application) },
          {
            label: t('facts.dueDate'),
            value: format.calendarDate(application.dueDate),
          },
        ]}
      />
    </ReferenceCard>
  );
}
