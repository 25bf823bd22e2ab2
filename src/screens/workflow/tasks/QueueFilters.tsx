import { AGE_BANDS, type TaskFilters } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../../components';
import { useCatalogue, useSession } from '../../../hooks';
import { useFormat } from '../../../i18n';
import { OptionFilter } from '../OptionFilter';

interface Props {
  filters: TaskFilters;
  onChange(changes: Partial<TaskFilters>): void;
}

export function QueueFilters({ filters, onChange }: Props) {
  const { t } = useTranslation('tasks');
  const { localize } = useFormat();
  const { staff } = useSession();
  const { services, departments, departmentsById } = useCatalogue();
  const getRank = (departmentId: string) =>
    staff?.departmentIds.includes(departmentId) ? 0 : 1;

  const serviceOptions = [...(services.data ?? [])]
    .sort((a, b) => getRank(a.departmentId) - getRank(b.departmentId))
    .map(service => ({
      value: service.id,
      label: localize(service.name),
      description: localize(departmentsById.get(service.departmentId)?.name),
    }));
  const departmentOptions = [...(departments.data ?? [])]
    .sort((a, b) => getRank(a.id) - getRank(b.id))
    .map(({ id, name, shortName }) => ({
      value: id,
      label: localize(shortName ?? name),
    }));
  const ageOptions = AGE_BANDS.map(({ id, minDays, maxDays }) => ({
    value: id,
    label:
      maxDays === null
        ? t('filter.ageOver', { days: minDays - 1 })
        : t('filter.ageRange', { minDays, maxDays }),
  }));

  return (
    <ChipRow isScrollable>
      <OptionFilter
        label={t('filter.service')}
        options={serviceOptions}
        value={filters.serviceId}
        onChange={serviceId => onChange({ serviceId })}
      />
      <OptionFilter
        label={t('filter.age')}
        options={ageOptions}
        value={filters.ageBandId}
        onChange={ageBandId => onChange({ ageBandId })}
      />
      <OptionFilter
        label={t('filter.department')}
        options={departmentOptions}
        value={filters.departmentId}
        onChange={departmentId => onChange({ departmentId })}
      />
    </ChipRow>
  );
}
