import {
  listOrderedSteps,
  type FormField,
  type ServiceVersion,
} from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  IconRow,
  SectionTitle,
  Timeline,
  type TimelineItem,
} from '../../../components';
import { useEarlierAnswers } from '../../../hooks/useEarlierAnswers';
import { useFormat } from '../../../i18n';
import { useWorkflowNames } from '../tracking/useWorkflowNames';

interface Props {
  tenantId: string;
  serviceVersion: ServiceVersion;
}

/** The documents to keep ready, and the steps that follow submission. */
export function ServiceGuide({ tenantId, serviceVersion }: Props) {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const names = useWorkflowNames(tenantId);
  const { filesByReuseKey } = useEarlierAnswers();
  const fileFields = serviceVersion.fields
    .flatMap(field => field.fields ?? field)
    .filter(field => field.type === 'file');

  function renderBadge({ key, required, reuseKey }: FormField) {
    if (reuseKey && filesByReuseKey[reuseKey]) {
      return <Badge tone="success" label={t('savedEarlier')} />;
    }
    const canBeHidden = serviceVersion.rules.some(
      rule => rule.effect === 'hide' && rule.target === key,
    );
    return required && !canBeHidden ? null : (
      <Badge tone="neutral" label={t('ifApplicable')} />
    );
  }

  const timelineItems: TimelineItem[] = [
    ...listOrderedSteps(serviceVersion).map(step => ({
      key: `step-${step.id}`,
      title: names.getStepName(step),
      description: names.describeActor(step),
      state: 'upcoming' as const,
    })),
    {
      key: 'output',
      title: t(`output.${serviceVersion.output?.kind ?? 'certificate'}`),
      description: t('output.description'),
      state: 'upcoming',
    },
  ];

  return (
    <>
      {fileFields.length > 0 && <SectionTitle title={t('keepReady')} />}
      {fileFields.map(field => (
        <IconRow
          key={field.key}
          icon="document-attach-outline"
          text={format.localize(field.label)}
          trailing={renderBadge(field)}
        />
      ))}
      <SectionTitle title={t('nextSteps')} />
      <Timeline items={timelineItems} />
    </>
  );
}
