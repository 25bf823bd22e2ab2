import {
  MAX_COMMENT_LENGTH,
  type FormField,
  type ServiceVersion,
} from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  Field,
  SelectableCard,
  Stack,
  TextField,
} from '../../../components';
import { useFormat } from '../../../i18n';
import type { DecisionInput } from './useDecisionInput';
import { useTaskLabels } from './useTaskLabels';

export type ReasonedAction = 'return' | 'reject' | 'sendBack';

interface Props {
  action: ReasonedAction;
  input: DecisionInput;
  serviceVersion: ServiceVersion;
  /** The fields that a return can flag. */
  fields: FormField[];
}

/** The inputs of an action that needs a comment. */
export function ReasonFields({ action, input, serviceVersion, fields }: Props) {
  const { t } = useTranslation(['tasks', 'errors']);
  const { localize } = useFormat();
  const { getRoleName, getStepName } = useTaskLabels();

  return (
    <Stack gap="lg">
      {action === 'sendBack' && (
        <Field label={t('decision.sendBackTo')}>
          <Stack gap="sm">
            {input.sendBackSteps.map(step => (
              <SelectableCard
                key={step.id}
                title={getRoleName(step.role)}
                subtitle={getStepName(serviceVersion, step.id)}
                isSelected={step.id === input.targetStepId}
                onPress={() => input.setTargetStepId(step.id)}
              />
            ))}
          </Stack>
        </Field>
      )}
      {action === 'return' && (
        <Field label={t('decision.flag')} hint={t('decision.flagHint')}>
          <ChipRow>
            {fields.map(({ key, label }) => {
              const isFlagged = input.flaggedKeys.includes(key);
              return (
                <Chip
                  key={key}
                  label={localize(label)}
                  icon={isFlagged ? 'flag' : undefined}
                  isSelected={isFlagged}
                  onPress={() => input.toggleFlaggedKey(key)}
                />
              );
            })}
          </ChipRow>
        </Field>
      )}
      <TextField
        multiline
        label={t(`decision.reason.${action}`)}
        hint={t(
          action === 'sendBack' ? 'decision.internal' : 'decision.public',
        )}
        maxLength={MAX_COMMENT_LENGTH}
        value={input.comment}
        onChangeText={input.changeComment}
        error={
          input.isCommentMissing ? t('errors:comment-required') : undefined
        }
      />
    </Stack>
  );
}
