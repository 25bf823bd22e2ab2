import {
  GENDERS,
  parseIdentityNumber,
  parseTypedDate,
  type IdentitySubject,
  type Person,
} from '@arzi/domain';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Checkbox,
  Chip,
  ChipRow,
  Field,
  IconRow,
  TextField,
} from '../../../components';
import type { IdentityFormValues } from './useIdentityForm';

interface Props {
  control: Control<IdentityFormValues>;
  person: Person;
  subject: IdentitySubject;
}

export function IdentityFields({ control, person, subject }: Props) {
  const { t } = useTranslation('identity');
  return (
    <>
      {person.dob === null && (
        <Controller
          control={control}
          name="dob"
          rules={{ validate: text => parseTypedDate(text) !== null }}
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('person.dob')}
              hint={t('fields.dobHint')}
              error={fieldState.error && t('fields.dobError')}
              value={field.value}
              onChangeText={field.onChange}
              keyboardType="numbers-and-punctuation"
            />
          )}
        />
      )}
      {person.gender === null && (
        <Controller
          control={control}
          name="gender"
          rules={{ required: true }}
          render={({ field, fieldState }) => (
            <Field
              label={t('person.gender')}
              error={fieldState.error && t('fields.genderError')}
            >
              <ChipRow>
                {GENDERS.map(gender => (
                  <Chip
                    key={gender}
                    label={t(`gender.${gender}`)}
                    isSelected={field.value === gender}
                    onPress={() => field.onChange(gender)}
                  />
                ))}
              </ChipRow>
            </Field>
          )}
        />
      )}
      <Controller
        control={control}
        name="identityNumber"
        rules={{ validate: text => parseIdentityNumber(text) !== null }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('fields.number')}
            hint={t('fields.numberHint')}
            error={fieldState.error && t('fields.numberError')}
            value={field.value}
            onChangeText={field.onChange}
            keyboardType="number-pad"
            returnKeyType="done"
            // Autofill and the keyboard's dictionary would keep the number.
            autoComplete="off"
            autoCorrect={false}
            importantForAutofill="no"
          />
        )}
      />
      <IconRow icon="lock-closed" color="success" text={t('privacy')} />
      <Controller
        control={control}
        name="hasConsent"
        rules={{ required: true }}
        render={({ field, fieldState }) => (
          <Checkbox
            label={t(`consent.${subject}`)}
            error={fieldState.error && t('consent.error')}
            isChecked={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
