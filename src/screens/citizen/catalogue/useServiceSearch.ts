import {
  createServiceSearchIndex,
  searchServices,
  type Service,
} from '@arzi/domain';
import { useMemo } from 'react';
import { useCatalogue } from '../../../hooks';
import { useFormat } from '../../../i18n';

/** The active services, by department and then by name. The largest department comes first. */
function useSortedServices(): Service[] | undefined {
  const services = useCatalogue().services.data;
  const { language, localize } = useFormat();
  return useMemo(() => {
    const collator = new Intl.Collator(language);
    const activeServices = services?.filter(service => service.active);
    const serviceCounts = new Map<string, number>();
    for (const { departmentId } of activeServices ?? []) {
      serviceCounts.set(
        departmentId,
        (serviceCounts.get(departmentId) ?? 0) + 1,
      );
    }
    const getCount = (service: Service) =>
      serviceCounts.get(service.departmentId) ?? 0;
    return activeServices?.sort(
      (first, second) =>
        getCount(second) - getCount(first) ||
        collator.compare(first.departmentId, second.departmentId) ||
        collator.compare(localize(first.name), localize(second.name)),
    );
  }, [services, language, localize]);
}

/** `matchingServices` is undefined until the catalogue is known. */
export function useServiceSearch(searchText: string) {
  const { departmentsById } = useCatalogue();
  const services = useSortedServices();
  const searchIndex = useMemo(
    () => services && createServiceSearchIndex(services, departmentsById),
    [services, departmentsById],
  );
  const departments = useMemo(
    () =>
      [...new Set(services?.map(service => service.departmentId))].flatMap(
        departmentId => departmentsById.get(departmentId) ?? [],
      ),
    [services, departmentsById],
  );
  const matchingServices = useMemo(
    () => searchIndex && searchServices(searchIndex, searchText),
    [searchIndex, searchText],
  );
  return { departments, matchingServices };
}
