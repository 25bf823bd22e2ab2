import type { Application, Draft } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Button, Screen, Stack, Text } from '../../../../components';
import { useAppNavigation, useOutboxItems } from '../../../../hooks';
import { DraftCard } from '../DraftCard';
import { DuplicateNotice } from '../DuplicateNotice';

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
          <Button
            label={t('resume.startNew')}
            variant={latestDraft ? 'secondary' : 'primary'}
            onPress={onStartNew}
          />
        </>
      }
    >
      <Stack gap="xs">
        <Text role="heading" variant="title">
          {t(latestDraft ? 'resume.title' : 'resume.againTitle')}
        </Text>
        <Text color="secondaryText">
          {t(latestDraft ? 'resume.message' : 'resume.againMessage')}
        </Text>
      </Stack>
      {drafts.map(draft => (
        <DraftCard key={draft.id} draft={draft} replacesScreen />
      ))}
      {duplicates.map(application => (
        <DuplicateNotice key={application.id} application={application} />
      ))}
    </Screen>
  );
}
