import { applicationSchema, findActingGrant, isSameStep } from '@arzi/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, List, Notice, Screen, useToast } from '../../../components';
import {
  useAccountStore,
  useAction,
  useServices,
  useSession,
} from '../../../hooks';
import type { ScreenProps } from '../../../navigation/stack';
import {
  getBulkReportStore,
  listFailures,
} from '../../../stores/bulkReportStore';
import { ActionError } from '../../shared/signIn/ActionError';
import { BulkResultRow } from './BulkResultRow';

export function BulkResultScreen({
  route,
  navigation,
}: ScreenProps<'BulkResult'>) {
  const { t } = useTranslation(['bulk', 'common']);
  const showToast = useToast();
  const { database } = useServices();
  const { staff } = useSession();
  const { removeReport } = useAccountStore(getBulkReportStore);
  const { report } = route.params;
  const { action, comment, formData, serviceId, version, stepId } =
    report.request;
  const failures = listFailures(report);
  const successes = report.results.filter(({ errorCode }) => !errorCode);

  useEffect(() => {
    void removeReport(report);
  }, [removeReport, report]);

  // A retry starts from each task's current revision, and is confirmed and signed again.
  const retry = useAction(async () => {
    const applications = await Promise.all(
      failures.map(({ applicationId }) =>
        database.getDocument(
          `applications/${applicationId}`,
          applicationSchema,
        ),
      ),
    );
    const [firstTask, ...otherTasks] = applications
      .filter(application => application !== null)
      .filter(
        application =>
          isSameStep(application, {
            serviceId,
            version,
            currentStepId: stepId,
          }) &&
          staff &&
          findActingGrant(staff, application),
      );
    if (!navigation.isFocused()) {
      return;
    }
    if (firstTask) {
      navigation.replace('BulkAction', {
        action,
        tasks: [firstTask, ...otherTasks],
        earlierInput: { comment, formData },
      });
    } else {
      showToast(t('nothingToRetry'), 'info');
    }
  });

  return (
    <Screen
      isScrollable={false}
      background="muted"
      title={t('results')}
      onBack={navigation.goBack}
      footer={
        <>
          <ActionError error={retry.error} />
          {failures.length > 0 && (
            <Button
              variant="secondary"
              icon="refresh"
              label={t('retry', { failureCount: failures.length })}
              isBusy={retry.isBusy}
              onPress={retry.run}
            />
          )}
          <Button label={t('common:done')} onPress={navigation.goBack} />
        </>
      }
    >
      <List
        items={[...failures, ...successes]}
        getKey={result => result.applicationId}
        empty={null}
        header={
          <Notice
            tone={failures.length > 0 ? 'attention' : 'success'}
            title={t('summary', {
              successCount: successes.length,
              taskCount: report.results.length,
            })}
            message={failures.length > 0 ? t('failureHint') : undefined}
          />
        }
        renderItem={result => <BulkResultRow action={action} result={result} />}
      />
    </Screen>
  );
}
