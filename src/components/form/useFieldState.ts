import type { FieldError, FormField } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useFormat } from '../../i18n';
import { getVisibleError, type FormState } from './formStore';
import type { DefinitionForm } from './useDefinitionForm';

function useErrorFormatter(field: FormField) {
  const { t } = useTranslation('form');
  const format = useFormat();

  return (error: FieldError): string => {
    switch (error.code) {
      case 'required':
        return t(`required.${field.type}`);
      case 'too-long':
        return t('errors.too-long', { limit: format.number(error.maxLength) });
      case 'below-min':
      case 'too-few-rows':
        return t(`errors.${error.code}`, { limit: format.number(error.min) });
      case 'above-max':
      case 'too-many-rows':
        return t(`errors.${error.code}`, { limit: format.number(error.max) });
      case 'too-early':
        return t('errors.too-early', { limit: format.calendarDate(error.min) });
      case 'too-late':
        return t('errors.too-late', { limit: format.calendarDate(error.max) });
      case 'rule':
        return (
          format.localize(error.message ?? {}) || t('errors.invalid-value')
        );
      default:
        return t(`errors.${error.code}`);
    }
  };
}

/** Selects only primitives, so the caller renders again only when one changes. */
export function useFieldState(
  form: DefinitionForm,
  field: FormField,
  path: string,
) {
  const { t } = useTranslation('form');
  const format = useFormat();
  const formatError = useErrorFormatter(field);

  const { isRequired, error } = useStore(
    form.store,
    useShallow((state: FormState) => {
      const fieldError = getVisibleError(state, path);
      return {
        isRequired:
          field.required || state.evaluation.requiredKeys.includes(path),
        error: fieldError && formatError(fieldError),
      };
    }),
  );
  const label = format.localize(field.label);
  const isMarkedOptional = !isRequired && field.type !== 'checkbox';
  return {
    label: isMarkedOptional ? t('optionalLabel', { label }) : label,
    hint: format.localize(field.hint ?? {}) || undefined,
    error,
  };
}
