import { carryOverValues, findFailedEligibility } from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  IconRow,
  ResultScreen,
  Screen,
} from '../../../components';
import { useAppNavigation, useServiceVersion } from '../../../hooks';
import { useDraftStore } from '../../../hooks/useDrafts';
import { useFormat } from '../../../i18n';
import { ResourceFallback } from '../../shared/status/ResourceFallback';
import type { LoadedDraft } from './DraftLoader';
import { EligibilityStep } from './start/EligibilityStep';

/** Moves a draft from a retired version to the current one. */
export function RestartPrompt({ draft, service, version }: LoadedDraft) {
  const { t } = useTranslation('apply');
  const { localize } = useFormat();
  const navigation = useAppNavigation();
  const { updateDraft, discardOutboxItems } = useDraftStore();
  const resource = useServiceVersion(service.id, service.currentVersion);
  const [isAskingEligibility, setIsAskingEligibility] = useState(false);
  const title = localize(service.name);

  if (!resource.data) {
    return (
      <Screen title={title} onBack={navigation.goBack}>
        <ResourceFallback resource={resource} />
      </Screen>
    );
  }
  const newVersion = resource.data;
  const { values, droppedKeys } = carryOverValues(newVersion, draft.values);
  const droppedFields = version.fields.filter(({ key }) =>
    droppedKeys.includes(key),
  );

  function restartDraft(eligibilityAnswers: Record<string, boolean>) {
    if (findFailedEligibility(newVersion, eligibilityAnswers)) {
      setIsAskingEligibility(true);
      return;
    }
    void discardOutboxItems(draft.id);
    updateDraft(draft.id, {
      version: newVersion.version,
      values,
      eligibilityAnswers,
      deliveryMode: null,
      signature: null,
    });
    navigation.popTo('ApplicationForm', { draftId: draft.id });
  }

  if (isAskingEligibility) {
    return (
      <EligibilityStep
        title={title}
        version={newVersion}
        onEligible={restartDraft}
        onBack={() => setIsAskingEligibility(false)}
      />
    );
  }
  return (
    <ResultScreen
      tone="attention"
      icon="refresh"
      title={t('restart.title')}
      message={t('restart.message', { service: title })}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('restart.action')}
          onPress={() => restartDraft(draft.eligibilityAnswers)}
        />
      }
    >
      <Card>
        <IconRow
          icon="checkmark-circle"
          color="success"
          text={t('restart.keptCount', { count: Object.keys(values).length })}
        />
      </Card>
      {droppedFields.length > 0 && (
        <Card title={t('restart.dropped')}>
          {droppedFields.map(({ key, label }) => (
            <IconRow key={key} icon="close-circle" text={localize(label)} />
          ))}
        </Card>
      )}
    </ResultScreen>
  );
}
