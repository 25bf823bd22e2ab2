import { useTranslation } from 'react-i18next';
import { ErrorState, Skeleton } from '../../../components';
import type { Resource } from '../../../hooks';

/** What a screen shows while `resource` has no data. */
export function ResourceFallback({
  resource,
}: {
  resource: Resource<unknown>;
}) {
  const { t } = useTranslation('errors');
  if (resource.errorMessage) {
    return (
      <ErrorState message={resource.errorMessage} onRetry={resource.refresh} />
    );
  }
  return resource.data === null ? (
    <ErrorState message={t('not-found')} />
  ) : (
    <Skeleton />
  );
}
