import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../../hooks';
import { useFormat } from '../../../i18n';
import { OptionFilter } from '../OptionFilter';
import {
  useAdminDepartmentIds,
  useDepartmentServices,
  type ScopeState,
} from './useReportScope';

interface OfficeFilterProps {
  officeId: string | undefined;
  onChange(officeId: string | undefined): void;
}

export function OfficeFilter({ officeId, onChange }: OfficeFilterProps) {
  const { t } = useTranslation('reports');
  const { localize } = useFormat();
  const offices = useCatalogue().offices.data ?? [];
  return offices.length === 0 ? null : (
    <OptionFilter
      label={t('filter.office')}
      options={offices.map(({ id, name }) => ({
        value: id,
        label: localize(name),
      }))}
      value={officeId}
      onChange={onChange}
    />
  );
}

export function ScopeFilters({ scope, departmentId, select }: ScopeState) {
  const { t } = useTranslation('reports');
  const { localize } = useFormat();
  const { departmentsById } = useCatalogue();
  const adminDepartmentIds = useAdminDepartmentIds();
  const services = useDepartmentServices(scope.departmentIds) ?? [];
  const departmentOptions = adminDepartmentIds.map(id => {
    const department = departmentsById.get(id);
    return {
      value: id,
      label: localize(department?.shortName ?? department?.name),
    };
  });
  return (
    <>
      <OptionFilter
        label={t('filter.service')}
        options={services.map(({ id, name }) => ({
          value: id,
          label: localize(name),
        }))}
        value={scope.serviceId}
        onChange={serviceId => select({ serviceId })}
      />
      {departmentOptions.length > 1 && (
        <OptionFilter
          label={t('filter.department')}
          options={departmentOptions}
          value={departmentId}
          onChange={id => select({ departmentId: id, serviceId: undefined })}
        />
      )}
      <OfficeFilter
        officeId={scope.officeId}
        onChange={officeId => select({ officeId })}
      />
    </>
  );
}
