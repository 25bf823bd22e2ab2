import {
  applicationSchema,
  getServiceVersionPath,
  resolveServiceVersion,
  serviceVersionSchema,
  type Application,
  type ServiceVersion,
} from '@arzi/domain';
import { useMemo } from 'react';
import { useLiveDocument } from './useLiveDocument';
import type { Resource } from './useResource';

/** Offline, an application that was only seen in a list opens from that list's copy. */
export function useApplication(applicationId: string | null | undefined) {
  return useLiveDocument(
    applicationId ? `applications/${applicationId}` : null,
    applicationSchema,
    { listItemId: applicationId ?? undefined },
  );
}

/** A published version never changes, so its cached copy is never marked as old. */
export function useServiceVersion(
  serviceId: string | null | undefined,
  version: number | null | undefined,
): Resource<ServiceVersion | null> {
  const resource = useLiveDocument(
    serviceId && version ? getServiceVersionPath(serviceId, version) : null,
    serviceVersionSchema,
    { isPublic: true },
  );
  // Keeping the first copy stops a compiled form from being rebuilt when the server answers.
  const loadedKey = resource.data && `${serviceId}/${version}`;
  // eslint-disable-next-line react-hooks/exhaustive-deps
  const data = useMemo(() => resource.data, [loadedKey]);
  return { ...resource, data, savedAt: undefined, isUpdating: false };
}

/** The definition that `application` runs on, which differs for an appeal. */
export function useApplicationVersion(
  application: Application | null | undefined,
): Resource<ServiceVersion | null> {
  const resource = useServiceVersion(
    application?.serviceId,
    application?.version,
  );
  const { kind, departmentId } = application ?? {};
  const data = useMemo(
    () =>
      resource.data && kind && departmentId
        ? resolveServiceVersion(resource.data, { kind, departmentId })
        : resource.data,
    [resource.data, kind, departmentId],
  );
  return { ...resource, data };
}
