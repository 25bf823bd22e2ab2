import type { Service } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconRow, ResultScreen } from '../../../../components';
import { useCatalogue } from '../../../../hooks';
import { useFormat } from '../../../../i18n';

interface Props {
  title: string;
  service: Service;
  onBack(): void;
}

/** Says where to apply when this account cannot use any of the service's modes. */
export function NotOfferedStep({ title, service, onBack }: Props) {
  const { t } = useTranslation(['apply', 'common']);
  const { localize } = useFormat();
  const offices = useCatalogue().offices.data ?? [];
  const isOnlineOnly = service.modes.every(mode => mode === 'online');

  return (
    <ResultScreen
      tone="info"
      icon="location"
      title={t(isOnlineOnly ? 'notOffered.onlineTitle' : 'notOffered.title')}
      message={t('notOffered.message', { service: title })}
      onBack={onBack}
      footer={<Button label={t('common:done')} onPress={onBack} />}
    >
      <Card title={t('notOffered.where')}>
        {service.modes.map(mode => (
          <IconRow
            key={mode}
            icon="navigate-outline"
            text={t(`notOffered.${mode}`)}
          />
        ))}
      </Card>
      {service.modes.includes('office') && offices.length > 0 && (
        <Card title={t('notOffered.offices')}>
          {offices.map(office => (
            <IconRow
              key={office.id}
              icon="business-outline"
              text={localize(office.name)}
            />
          ))}
        </Card>
      )}
    </ResultScreen>
  );
}
