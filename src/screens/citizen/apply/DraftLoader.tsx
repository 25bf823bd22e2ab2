import {
  serviceSchema,
  type Draft,
  type Service,
  type ServiceVersion,
} from '@arzi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyState, Screen, Skeleton } from '../../../components';
import {
  useAppNavigation,
  useCatalogue,
  useLiveDocument,
  useServiceVersion,
} from '../../../hooks';
import { useDraftStore } from '../../../hooks/useDrafts';
import { ResourceFallback } from '../../shared/status/ResourceFallback';
import { RestartPrompt } from './RestartPrompt';
import { useSubmitResult } from './review/useSubmitResult';

export interface LoadedDraft {
  draft: Draft;
  service: Service;
  /** The version that the draft is pinned to. */
  version: ServiceVersion;
}

interface Props {
  draftId: string;
  children(loadedDraft: LoadedDraft): ReactElement;
}

/** Renders `children` once the draft can be edited, and otherwise the reason why not. */
export function DraftLoader({ draftId, children }: Props) {
  const { t } = useTranslation(['apply', 'common']);
  const navigation = useAppNavigation();
  const { store } = useDraftStore();
  const draft = useStore(store, state => state.recordsById[draftId]?.draft);
  const isLoaded = useStore(store, state => state.isLoaded);
  const isSubmitted = useSubmitResult(draftId) !== undefined;
  const listedService = useCatalogue().servicesById.get(draft?.serviceId ?? '');
  // The outbox can open a draft of another tenant than the catalogue's.
  const unlistedService = useLiveDocument(
    draft && !listedService ? `services/${draft.serviceId}` : null,
    serviceSchema,
    { isPublic: true },
  );
  const service = listedService ?? unlistedService.data;
  const version = useServiceVersion(draft?.serviceId, draft?.version);

  if (!draft) {
    return (
      <Screen onBack={navigation.goBack}>
        {!isLoaded || isSubmitted ? (
          <Skeleton />
        ) : (
          <EmptyState
            icon="document-outline"
            title={t('draft.missingTitle')}
            message={t('draft.missingMessage')}
            action={{ label: t('common:close'), onPress: navigation.popToTop }}
          />
        )}
      </Screen>
    );
  }
  if (!service || version.data?.version !== draft.version) {
    return (
      <Screen onBack={navigation.goBack}>
        <ResourceFallback resource={service ? version : unlistedService} />
      </Screen>
    );
  }
  const loadedDraft = { draft, service, version: version.data };
  return draft.version < service.currentVersion ? (
    <RestartPrompt {...loadedDraft} />
  ) : (
    children(loadedDraft)
  );
}
