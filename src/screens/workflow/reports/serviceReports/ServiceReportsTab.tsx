import {
  getServiceVersionPath,
  idSchema,
  localizedTextSchema,
  serviceVersionSchema,
  type ReportScope,
  type Service,
} from '@arzi/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { EmptyState, List, ListCard } from '../../../../components';
import { useAppNavigation, useCatalogue, useFetch } from '../../../../hooks';
import { useFormat } from '../../../../i18n';
import { ResourceMarker } from '../../../shared/status/ResourceMarker';
import { useDepartmentServices } from '../useReportScope';

const reportEntriesSchema = z.array(
  z.object({ serviceId: idSchema, id: idSchema, name: localizedTextSchema }),
);

/** The reports in the current version of each of `services`. */
function useReportEntries(services: Service[] | undefined) {
  const paths = services?.map(({ id, currentVersion }) =>
    getServiceVersionPath(id, currentVersion),
  );
  return useFetch(
    paths ? `serviceReports:${paths.join()}` : null,
    reportEntriesSchema,
    async ({ database }) => {
      const versions = await Promise.all(
        (paths ?? []).map(path =>
          database.getDocument(path, serviceVersionSchema),
        ),
      );
      return versions.flatMap(
        version =>
          version?.reports?.map(({ id, name }) => ({
            serviceId: version.serviceId,
            id,
            name,
          })) ?? [],
      );
    },
  );
}

interface Props {
  scope: ReportScope;
  filters: ReactNode;
}

export function ServiceReportsTab({ scope, filters }: Props) {
  const { t } = useTranslation('reports');
  const { localize } = useFormat();
  const navigation = useAppNavigation();
  const { services, servicesById, departmentsById } = useCatalogue();
  const entries = useReportEntries(useDepartmentServices(scope.departmentIds));
  const resource = services.data ? entries : services;

  function renderEntry({
    serviceId,
    id,
    name,
  }: z.infer<typeof reportEntriesSchema>[number]) {
    const service = servicesById.get(serviceId);
    return (
      <ListCard
        title={localize(name)}
        subtitle={localize(service?.name)}
        icon={service?.icon}
        tint={departmentsById.get(service?.departmentId ?? '')?.tint}
        onPress={() =>
          navigation.navigate('ServiceReport', {
            serviceId,
            reportId: id,
            title: localize(name),
            officeId: scope.officeId ?? undefined,
          })
        }
      />
    );
  }

  return (
    <List
      items={entries.data?.filter(
        ({ serviceId }) => serviceId === (scope.serviceId ?? serviceId),
      )}
      errorMessage={resource.errorMessage}
      onRetry={resource.refresh}
      onRefresh={resource.refresh}
      header={
        <>
          {filters}
          <ResourceMarker resource={resource} />
        </>
      }
      getKey={({ serviceId, id }) => `${serviceId}/${id}`}
      renderItem={renderEntry}
      empty={
        <EmptyState
          icon="list-outline"
          title={t('serviceReport.noneTitle')}
          message={t('serviceReport.noneMessage')}
        />
      }
    />
  );
}
