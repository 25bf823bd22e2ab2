import { splitSearchTerms, joinSearchTexts, matchesTerms } from './searchTerms';
import type { Department, Service, Tenant } from '../model/catalogue';

type ServiceSearchIndex = {
  service: Service;
  nameText: string;
  fullText: string;
}[];

/** Normalizes each service's text in every language once, so that a search only compares strings. */
export function createServiceSearchIndex(
  services: Service[],
  departmentsById: ReadonlyMap<string, Department>,
): ServiceSearchIndex {
  return services.map(service => {
    const names = Object.values(service.name);
    const department = departmentsById.get(service.departmentId);
    return {
      service,
      nameText: joinSearchTexts(names),
      fullText: joinSearchTexts([
        ...names,
        ...Object.values(service.description ?? {}),
        ...Object.values(department?.name ?? {}),
      ]),
    };
  });
}

/** The services that hold every word of `searchText`. Matches by name come first. */
export function searchServices(
  searchIndex: ServiceSearchIndex,
  searchText: string,
): Service[] {
  const terms = splitSearchTerms(searchText);
  const nameMatches: Service[] = [];
  const otherMatches: Service[] = [];
  for (const { service, nameText, fullText } of searchIndex) {
    if (matchesTerms(nameText, terms)) {
      nameMatches.push(service);
    } else if (matchesTerms(fullText, terms)) {
      otherMatches.push(service);
    }
  }
  return [...nameMatches, ...otherMatches];
}

/** The service's public page. */
export function getServiceUrl(
  tenant: Pick<Tenant, 'id' | 'baseUrl'>,
  department: Pick<Department, 'slug'>,
  service: Pick<Service, 'slug'>,
): string {
  return `${tenant.baseUrl}/${tenant.id}/${department.slug}/${service.slug}`;
}
