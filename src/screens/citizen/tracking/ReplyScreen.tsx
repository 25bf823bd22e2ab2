import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, Skeleton } from '../../../components';
import { useAppNavigation } from '../../../hooks';
import { useSavedInput } from '../../../hooks/useSavedInput';
import type { ScreenProps } from '../../../navigation/stack';
import { ApplicationLoader, type LoadedApplication } from './ApplicationLoader';
import { ReplyForm } from './ReplyForm';
import { getReplyInputKey } from './replyOutboxHandler';

function Reply(loaded: LoadedApplication) {
  const { t } = useTranslation('tracking');
  const navigation = useAppNavigation();
  const { id, revision, query } = loaded.application;
  const input = useSavedInput(getReplyInputKey(id, revision));
  if (query && input.isLoaded) {
    return <ReplyForm {...loaded} input={input} />;
  }
  return (
    <Screen title={t('reply.title')} onBack={navigation.goBack}>
      {query ? (
        <Skeleton />
      ) : (
        <EmptyState
          tone="success"
          icon="checkmark-done-outline"
          title={t('reply.notNeeded')}
          action={{
            label: t('actions.track'),
            onPress: () => navigation.popTo('Tracker', { applicationId: id }),
          }}
        />
      )}
    </Screen>
  );
}

export function ReplyScreen({ route }: ScreenProps<'Reply'>) {
  const { t } = useTranslation('tracking');
  return (
    <ApplicationLoader
      applicationId={route.params.applicationId}
      title={t('reply.title')}
    >
      {loaded => <Reply key={loaded.application.revision} {...loaded} />}
    </ApplicationLoader>
  );
}
