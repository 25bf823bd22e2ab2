import type { Service } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  IconRow,
  ListCard,
  ResultScreen,
  SectionTitle,
} from '../../../../components';
import { useCatalogue } from '../../../../hooks';
import { useFormat } from '../../../../i18n';

const MODE_ICONS = {
  online: 'phone-portrait-outline',
  kiosk: 'storefront-outline',
  office: 'business-outline',
} as const;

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
            icon={MODE_ICONS[mode]}
            text={t(`notOffered.${mode}`)}
          />
        ))}
      </Card>
      {service.modes.includes('office') && offices.length > 0 && (
        <>
          <SectionTitle title={t('notOffered.offices')} />
          {offices.map(office => (
            <ListCard
              key={office.id}
              icon="business-outline"
              tint="blue"
              title={localize(office.name)}
              subtitle={localize(office.address)}
            />
          ))}
        </>
      )}
    </ResultScreen>
  );
}
