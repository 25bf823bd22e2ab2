import type { PublicDocument, VerificationStatus } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Card, KeyValueList } from '../../../components';
import { useFormat } from '../../../i18n';

interface Props {
  document: PublicDocument;
  status: VerificationStatus;
}

export function VerifiedDetails({ document, status }: Props) {
  const { t } = useTranslation(['verify', 'documents']);
  const format = useFormat();
  const { title, issuedOn, validUntil, endedAt } = document;

  const rows: { label: string; value: string }[] = [
    { label: t('issuer'), value: format.localize(document.authorityName) },
    { label: t('applicationNumber'), value: document.applicationNumber },
    ...document.publicFields.map(field => ({
      label: format.localize(field.label),
      value: format.localize(field.value),
    })),
  ];
  if (issuedOn) {
    rows.push({ label: t('issuedOn'), value: format.calendarDate(issuedOn) });
  }
  if (validUntil) {
    rows.push({
      label: t('validUntil'),
      value: format.calendarDate(validUntil),
    });
  }
  if (
    endedAt &&
    (status === 'revoked' || status === 'redeemed' || status === 'superseded')
  ) {
    rows.push({ label: t(`${status}At`), value: format.dateTime(endedAt) });
  }

  return (
    <Card
      title={
        title ? format.localize(title) : t(`documents:kind.${document.kind}`)
      }
    >
      <KeyValueList rows={rows} />
    </Card>
  );
}
