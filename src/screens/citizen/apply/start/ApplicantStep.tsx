import { useTranslation } from 'react-i18next';
import { ListCard, Screen } from '../../../../components';
import { StepHeading } from './StepHeading';

interface Props {
  title: string;
  onSelect(isWalkIn: boolean): void;
  onBack(): void;
}

/** Asks an operator whom the application is for. */
export function ApplicantStep({ title, onSelect, onBack }: Props) {
  const { t } = useTranslation('apply');
  return (
    <Screen title={title} onBack={onBack}>
      <StepHeading title={t('applicant.title')} />
      <ListCard
        icon="people"
        title={t('applicant.walkIn')}
        subtitle={t('applicant.walkInHint')}
        onPress={() => onSelect(true)}
      />
      <ListCard
        icon="person"
        tint="blue"
        title={t('applicant.self')}
        subtitle={t('applicant.selfHint')}
        onPress={() => onSelect(false)}
      />
    </Screen>
  );
}
