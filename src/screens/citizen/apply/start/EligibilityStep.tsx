import { findFailedEligibility, type ServiceVersion } from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Field,
  Notice,
  Screen,
  SelectableCard,
  Stack,
} from '../../../../components';
import { OptionRow } from '../../../../components/form';
import { useFormat } from '../../../../i18n';
import { StepHeading } from './StepHeading';

interface Props {
  title: string;
  version: ServiceVersion;
  onEligible(answers: Record<string, boolean>): void;
  onBack(): void;
}

export function EligibilityStep({ title, version, onEligible, onBack }: Props) {
  const { t } = useTranslation(['apply', 'common', 'form']);
  const { localize } = useFormat();
  const [answers, setAnswers] = useState<Record<string, boolean>>({});
  const [hasTriedToContinue, setHasTriedToContinue] = useState(false);
  const questions = version.eligibility ?? [];
  const isIneligible = questions.some(
    ({ id, eligibleAnswer }) => answers[id] === !eligibleAnswer,
  );

  function continueIfEligible() {
    setHasTriedToContinue(true);
    if (!findFailedEligibility(version, answers)) {
      onEligible(answers);
    }
  }

  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={
        <Button
          label={t('common:continue')}
          isDisabled={isIneligible}
          onPress={continueIfEligible}
        />
      }
    >
      <StepHeading
        title={t('eligibility.title')}
        message={t('eligibility.message')}
      />
      {questions.map(({ id, question, eligibleAnswer, explanation }) => (
        <Stack key={id} gap="sm">
          <Field
            label={localize(question)}
            error={
              hasTriedToContinue && answers[id] === undefined
                ? t('form:required.select')
                : undefined
            }
          >
            <OptionRow label={localize(question)}>
              {[true, false].map(answer => (
                <SelectableCard
                  key={String(answer)}
                  title={t(answer ? 'common:yes' : 'common:no')}
                  isSelected={answers[id] === answer}
                  onPress={() => setAnswers({ ...answers, [id]: answer })}
                />
              ))}
            </OptionRow>
          </Field>
          {answers[id] === !eligibleAnswer && (
            <Notice
              tone="error"
              title={t('eligibility.refused')}
              message={localize(explanation)}
            />
          )}
        </Stack>
      ))}
    </Screen>
  );
}
