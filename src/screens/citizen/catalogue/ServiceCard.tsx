import type { Service } from '@arzi/domain';
import { memo } from 'react';
import { ListCard } from '../../../components';
import { useAppNavigation, useCatalogue } from '../../../hooks';
import { useFormat } from '../../../i18n';
import { useServiceLabels } from './useServiceLabels';

/** Memoized, so that a keystroke renders only the rows that enter the list. */
export const ServiceCard = memo(function ServiceCardContent({
  service,
}: {
  service: Service;
}) {
  const navigation = useAppNavigation();
  const format = useFormat();
  const { formatFee, formatDuration } = useServiceLabels();
  const department = useCatalogue().departmentsById.get(service.departmentId);
  return (
    <ListCard
      icon={`${service.icon}-outline`}
      tint={department?.tint}
      title={format.localize(service.name)}
      subtitle={`${formatFee(service)} · ${formatDuration(service)}`}
      onPress={() =>
        navigation.navigate('ServiceDetail', { serviceId: service.id })
      }
    />
  );
});
