import { formatMaskedIdentityNumber, type Person } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Card, KeyValueList } from '../../../components';
import { useFormat } from '../../../i18n';

interface Props {
  person: Person;
  /** Set once the person is matched. */
  lastDigits?: string;
  onEdit?(): void;
}

export function PersonCard({ person, lastDigits, onEdit }: Props) {
  const { t } = useTranslation(['identity', 'common']);
  const format = useFormat();
  const { name, dob, gender } = person;
  const rows = [
    { label: t('person.name'), value: name },
    { label: t('person.dob'), value: dob && format.calendarDate(dob) },
    { label: t('person.gender'), value: gender && t(`gender.${gender}`) },
    {
      label: t('fields.number'),
      value: lastDigits && formatMaskedIdentityNumber(lastDigits),
    },
  ];
  return (
    <Card
      title={lastDigits ? undefined : t('person.title')}
      action={onEdit && { label: t('common:change'), onPress: onEdit }}
    >
      <KeyValueList rows={rows.filter(row => row.value)} />
    </Card>
  );
}
