import {
  compileForm,
  GENDERS,
  MAX_NAME_LENGTH,
  type FormField,
  type FormValues,
} from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDefinitionForm } from '../../../components/form';

/** A form whose normalised values are a `Person`, with a mobile number for a walk-in. */
export function usePersonForm(
  kind: 'beneficiary' | 'walkIn',
  defaultValues?: FormValues,
) {
  const { t } = useTranslation(['apply', 'account']);

  // The texts are already in the user's language, and `en` is every language's fallback.
  function createField(
    key: 'name' | 'mobile' | 'dob' | 'gender',
    properties: Pick<FormField, 'type'> & Partial<FormField>,
  ): FormField {
    const label = { en: t(`person.${key}`) };
    return { key, label, required: true, ...properties };
  }

  const [compiledForm] = useState(() => {
    const mobileField = createField('mobile', {
      type: 'mobile',
      hint: { en: t('person.mobileHint') },
    });
    return compileForm({
      fields: [
        createField('name', { type: 'text', maxLength: MAX_NAME_LENGTH }),
        ...(kind === 'walkIn' ? [mobileField] : []),
        createField('dob', { type: 'date', max: 'today' }),
        createField('gender', {
          type: 'select',
          options: [...GENDERS],
          optionLabels: Object.fromEntries(
            GENDERS.map(gender => [
              gender,
              { en: t(`account:gender.${gender}`) },
            ]),
          ),
        }),
      ],
      steps: [],
      rules: [],
      fee: 0,
      slaDays: 0,
      needsIdentity: false,
      needsESign: false,
      outputTemplate: '',
    });
  });
  return useDefinitionForm({ compiledForm, defaultValues });
}
