import { useTranslation } from 'react-i18next';
import { Badge, Card, KeyValueList } from '../../../components';
import { useFormat } from '../../../i18n';
import type { Task } from '../decision/useStepForm';
import { joinDetails } from '../decision/useTaskLabels';

export function TaskFacts({ task }: { task: Task }) {
  const { t } = useTranslation(['tasks', 'common']);
  const format = useFormat();
  const { application, serviceVersion } = task;
  const { identity, signed, feePaise, applicantName } = application;

  const rows = [
    serviceVersion.needsIdentity && {
      label: t('facts.identity'),
      value: identity ? (
        <Badge tone="success" icon="checkmark" label={t('facts.matched')} />
      ) : (
        <Badge tone="error" icon="alert" label={t('facts.unmatched')} />
      ),
    },
    signed && {
      label: t('facts.signature'),
      value: (
        <Badge tone="success" icon="checkmark" label={t('facts.signed')} />
      ),
    },
    applicantName !== application.beneficiary.name && {
      label: t('facts.applicant'),
      value: applicantName,
    },
    application.kind === 'service' && {
      label: t('facts.fee'),
      value:
        feePaise === 0
          ? t('common:free')
          : joinDetails([
              format.money(feePaise),
              application.paymentStatus !== 'success' && t('facts.unpaid'),
            ]),
    },
    {
      label: t('facts.submitted'),
      value: format.calendarDate(application.submittedOn),
    },
    { label: t('facts.due'), value: format.calendarDate(application.dueDate) },
  ];

  return (
    <Card>
      <KeyValueList rows={rows.filter(row => row !== false)} />
    </Card>
  );
}
