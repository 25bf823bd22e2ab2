import type { Application, Draft } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../../../components';
import { useAppNavigation, useOutboxItems } from '../../../../hooks';
import { DraftCard } from '../DraftCard';
import { DuplicateNotice } from '../DuplicateNotice';
import { StepHeading } from './StepHeading';

interface Props {
  title: string;
  /** Newest first. */
  drafts: Draft[];
  duplicates: Application[];
  onStartNew(): void;
  onBack(): void;
}

export function ResumeStep({
  title,
  drafts,
  duplicates,
  onStartNew,
  onBack,
}: Props) {
  const { t } = useTranslation('apply');
  const navigation = useAppNavigation();
  const submittedIds = useOutboxItems().map(item => item.groupKey);
  const latestDraft = drafts.find(({ id }) => !submittedIds.includes(id));

  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={
        <>
          <Button
            label={t('resume.startNew')}
            variant={latestDraft ? 'secondary' : 'primary'}
            onPress={onStartNew}
          />
          {latestDraft && (
            <Button
              label={t('resume.resume')}
              onPress={() =>
                navigation.replace('ApplicationForm', {
                  draftId: latestDraft.id,
                })
              }
            />
          )}
        </>
      }
    >
      <StepHeading
        title={t(latestDraft ? 'resume.title' : 'resume.againTitle')}
        message={t(latestDraft ? 'resume.message' : 'resume.againMessage')}
      />
      {drafts.map(draft => (
        <DraftCard key={draft.id} draft={draft} replacesScreen />
      ))}
      {duplicates.map(application => (
        <DuplicateNotice key={application.id} application={application} />
      ))}
    </Screen>
  );
}
