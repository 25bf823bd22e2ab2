import { CacheMarker } from '../../../components';
import type { Resource } from '../../../hooks';

/** Says how old the data is, while it is not known to be current. */
export function ResourceMarker({ resource }: { resource: Resource<unknown> }) {
  return (
    <CacheMarker savedAt={resource.savedAt} isUpdating={resource.isUpdating} />
  );
}
