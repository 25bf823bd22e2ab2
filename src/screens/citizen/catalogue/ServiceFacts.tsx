import type { Service, ServiceVersion } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { FactGrid } from '../../../components';
import { useServiceLabels } from './useServiceLabels';

interface Props {
  service: Service;
  serviceVersion: ServiceVersion;
}

export function ServiceFacts({ service, serviceVersion }: Props) {
  const { t } = useTranslation(['catalogue', 'common']);
  const { formatFee, formatDuration } = useServiceLabels();
  const proofs = [
    ...(serviceVersion.needsIdentity ? [t('facts.identityCheck')] : []),
    ...(serviceVersion.needsESign ? [t('facts.eSignature')] : []),
  ];
  return (
    <FactGrid
      facts={[
        {
          icon: 'cash-outline',
          label: t('facts.fee'),
          value: formatFee(service),
        },
        {
          icon: 'time-outline',
          label: t('facts.duration'),
          value: formatDuration(service),
        },
        {
          icon: 'location-outline',
          label: t('facts.modes'),
          value: service.modes.map(mode => t(`common:mode.${mode}`)).join(', '),
        },
        {
          icon: 'finger-print-outline',
          label: t(proofs.length > 0 ? 'facts.proofs' : 'facts.identityCheck'),
          value: proofs.join('\n') || t('facts.noProof'),
        },
      ]}
    />
  );
}
