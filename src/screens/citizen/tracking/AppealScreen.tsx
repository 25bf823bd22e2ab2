import {
  MAX_COMMENT_LENGTH,
  fileAppealContract,
  findAppealRight,
  type AppealRight,
} from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  KeyValueList,
  Notice,
  Screen,
  Text,
  TextField,
  useToast,
} from '../../../components';
import { useAppNavigation, useCall, useClock, useDevice } from '../../../hooks';
import { useSavedInput } from '../../../hooks/useSavedInput';
import { useFormat } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/stack';
import { StatusBanner } from '../../shared/status/StatusBanner';
import { ApplicationLoader, type LoadedApplication } from './ApplicationLoader';
import { useWorkflowNames } from './useWorkflowNames';

function CaseSummary({
  application,
  serviceVersion,
  right,
}: LoadedApplication & { right: AppealRight }) {
  const { t } = useTranslation('tracking');
  const format = useFormat();
  const { getRoleName } = useWorkflowNames(application.tenantId);
  const { decision, dueDate } = application;
  const rows = [
    {
      label: t('facts.service'),
      value: format.localize(application.serviceName),
    },
    { label: t('facts.number'), value: application.number },
    { label: t('facts.beneficiary'), value: application.beneficiary.name },
    {
      label: t(`appeal.date.${right.reason}`),
      value: format.calendarDate(decision?.on ?? dueDate),
    },
    { label: t('appeal.reasonGiven'), value: decision?.comment },
    {
      label: t('appeal.authority'),
      value: getRoleName(serviceVersion.appeal?.role ?? null),
    },
    { label: t('appeal.lastDate'), value: format.calendarDate(right.lastDate) },
  ];
  return (
    <Card title={t('appeal.case')}>
      <KeyValueList rows={rows.filter(row => row.value)} />
    </Card>
  );
}

function AppealForm({ application, serviceVersion }: LoadedApplication) {
  const { t } = useTranslation(['tracking', 'errors']);
  const navigation = useAppNavigation();
  const showToast = useToast();
  const clock = useClock();
  const { createId } = useDevice();
  const [idempotencyKey] = useState(() => createId());
  // Read once: filing ends the right before this screen closes.
  const [right] = useState(() =>
    findAppealRight(serviceVersion, application, clock.now()),
  );
  const [hasAttempted, setHasAttempted] = useState(false);
  const input = useSavedInput(`appeal/${application.id}`);
  const fileAppeal = useCall(fileAppealContract);
  const isEmpty = input.comment.trim() === '';

  async function sendAppeal() {
    setHasAttempted(true);
    if (isEmpty) {
      return;
    }
    const response = await fileAppeal.run({
      idempotencyKey,
      applicationId: application.id,
      grounds: input.comment,
    });
    if (response) {
      await input.remove();
      showToast(t('history.appeal'));
      if (navigation.isFocused()) {
        navigation.replace('Tracker', {
          applicationId: response.application.id,
        });
      }
    }
  }

  if (!right) {
    return (
      <Screen title={t('appeal.title')} onBack={navigation.goBack}>
        <EmptyState
          icon="flag-outline"
          title={t('errors:appeal-not-allowed')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('appeal.title')}
      onBack={navigation.goBack}
      banner={<StatusBanner />}
      footer={
        <>
          {fileAppeal.errorMessage && (
            <Notice tone="error" message={fileAppeal.errorMessage} />
          )}
          <Button
            label={t('appeal.send')}
            isBusy={fileAppeal.isBusy}
            onPress={sendAppeal}
          />
        </>
      }
    >
      <Text color="secondaryText">{t('appeal.introduction')}</Text>
      <TextField
        multiline
        label={t('appeal.grounds')}
        hint={t(`appeal.hint.${right.reason}`)}
        value={input.comment}
        maxLength={MAX_COMMENT_LENGTH}
        error={
          hasAttempted && isEmpty ? t('appeal.groundsRequired') : undefined
        }
        onChangeText={comment => input.update({ comment })}
      />
      <CaseSummary
        application={application}
        serviceVersion={serviceVersion}
        right={right}
      />
    </Screen>
  );
}

export function AppealScreen({ route }: ScreenProps<'Appeal'>) {
  const { t } = useTranslation('tracking');
  return (
    <ApplicationLoader
      applicationId={route.params.applicationId}
      title={t('appeal.title')}
    >
      {loaded => <AppealForm {...loaded} />}
    </ApplicationLoader>
  );
}
