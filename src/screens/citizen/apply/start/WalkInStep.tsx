import {
  walkInSchema,
  type Mode,
  type Service,
  type WalkIn,
} from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Screen, SelectableCard } from '../../../../components';
import { FormFields, OptionRow } from '../../../../components/form';
import { usePersonForm } from '../usePersonForm';
import { StepHeading } from './StepHeading';

interface Props {
  title: string;
  /** Must offer a mode other than online. */
  service: Service;
  defaultMode?: Mode;
  defaultWalkIn?: WalkIn;
  onContinue(choice: { mode: Mode; walkIn: WalkIn }): void;
  onBack(): void;
}

export function WalkInStep({
  title,
  service,
  defaultMode,
  defaultWalkIn,
  onContinue,
  onBack,
}: Props) {
  const { t } = useTranslation(['apply', 'common']);
  const form = usePersonForm('walkIn', defaultWalkIn);
  const modes = service.modes.filter(mode => mode !== 'online');
  const [selectedMode, setSelectedMode] = useState(
    modes.find(mode => mode === defaultMode) ?? modes[0],
  );

  function continueIfValid() {
    const evaluation = form.validateFields();
    if (evaluation && selectedMode) {
      const walkIn = walkInSchema.parse(evaluation.normalizedValues);
      onContinue({ mode: selectedMode, walkIn });
    }
  }

  return (
    <Screen
      title={title}
      onBack={onBack}
      scrollRef={form.scrollRef}
      footer={<Button label={t('common:continue')} onPress={continueIfValid} />}
    >
      <StepHeading title={t('applicant.walkIn')} />
      <FormFields form={form} />
      <Field label={t('applicant.mode')}>
        <OptionRow label={t('applicant.mode')}>
          {modes.map(mode => (
            <SelectableCard
              key={mode}
              title={t(`common:mode.${mode}`)}
              isSelected={mode === selectedMode}
              onPress={() => setSelectedMode(mode)}
            />
          ))}
        </OptionRow>
      </Field>
    </Screen>
  );
}
