import {
  getRefusalErrors,
  listRefusedKeys,
  type FormEvaluation,
  type SubmitRefusal,
} from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components';
import { useFormat } from '../../../../i18n';
import type { LoadedDraft } from '../DraftLoader';
import { useOpenForm } from './useOpenForm';

interface Props extends LoadedDraft {
  evaluation: FormEvaluation;
  refusal: SubmitRefusal;
}

/** Says why the server created nothing, with the affected fields or the new fee. */
export function RefusalNotice({ evaluation, refusal, ...loadedDraft }: Props) {
  const { t } = useTranslation(['apply', 'errors']);
  const format = useFormat();
  const { openFirstError } = useOpenForm(loadedDraft);
  const errorsByKey = getRefusalErrors(evaluation, refusal);
  const refusedKeys = listRefusedKeys(evaluation, refusal);
  const fieldLines = loadedDraft.version.fields
    .filter(({ key }) => refusedKeys.includes(key))
    .map(({ label }) => `• ${format.localize(label)}`);
  const reason =
    refusal.code === 'fee-changed'
      ? t('fee.changed', { fee: format.money(evaluation.feePaise) })
      : t(`errors:${refusal.code}`);
  const fixAction = {
    label: t('review.fix'),
    onPress: () => openFirstError(errorsByKey),
  };

  return (
    <Notice
      tone="error"
      title={t('review.refused')}
      message={[reason, ...fieldLines].join('\n')}
      action={Object.keys(errorsByKey).length > 0 ? fixAction : undefined}
    />
  );
}
