import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ErrorState, Screen, Skeleton } from '../../../../components';
import { useCatalogue, useServiceVersion } from '../../../../hooks';
import { useDraftStore } from '../../../../hooks/useDrafts';
import { useEarlierAnswers } from '../../../../hooks/useEarlierAnswers';
import type { ScreenProps } from '../../../../navigation/stack';
import { ResourceFallback } from '../../../shared/status/ResourceFallback';
import { StartSteps } from './StartSteps';

export function ApplyScreen({ route, navigation }: ScreenProps<'Apply'>) {
  const { t } = useTranslation('errors');
  const { serviceId, mode } = route.params;
  const { services, servicesById } = useCatalogue();
  const service = servicesById.get(serviceId);
  const version = useServiceVersion(serviceId, service?.currentVersion);
  const history = useEarlierAnswers();
  const areDraftsLoaded = useStore(
    useDraftStore().store,
    state => state.isLoaded,
  );

  function renderFallback() {
    if (!services.data) {
      return <ResourceFallback resource={services} />;
    }
    if (!service?.active) {
      return <ErrorState message={t('service-inactive')} />;
    }
    return version.data ? (
      <Skeleton />
    ) : (
      <ResourceFallback resource={version} />
    );
  }

  if (
    service?.active &&
    version.data &&
    areDraftsLoaded &&
    !history.isLoading
  ) {
    return (
      <StartSteps
        service={service}
        version={version.data}
        history={history}
        requestedMode={mode}
      />
    );
  }
  return <Screen onBack={navigation.goBack}>{renderFallback()}</Screen>;
}
