import {
  DEFAULT_TIME_ZONE,
  GENDERS,
  getCalendarDate,
  isPossibleBirthDate,
  MAX_NAME_LENGTH,
  parseTypedDate,
} from '@arzi/domain';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, SelectableCard, Stack } from '../../../components';
import { useClock } from '../../../hooks';
import { FormTextField } from '../../shared/signIn/FormTextField';
import type { ProfileValues } from './useProfileForm';

export function ProfileFields({
  form,
}: {
  form: UseFormReturn<ProfileValues>;
}) {
  const { t } = useTranslation('account');
  const clock = useClock();
  const { control, setFocus } = form;
  const gender = useController({
    control,
    name: 'gender',
    rules: { required: t('details.genderRequired') },
  });

  function findDobError(text: string) {
    const dob = parseTypedDate(text);
    if (dob === null) {
      return t('details.dobInvalid');
    }
    const today = getCalendarDate(clock.now(), DEFAULT_TIME_ZONE);
    return isPossibleBirthDate(dob, today)
      ? undefined
      : t('details.dobImpossible');
  }

  return (
    <Stack gap="lg">
      <FormTextField
        control={control}
        name="name"
        label={t('details.name')}
        hint={t('details.nameHint')}
        maxLength={MAX_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('dob')}
        findError={text =>
          text.trim() ? undefined : t('details.nameRequired')
        }
      />
      <FormTextField
        control={control}
        name="dob"
        label={t('details.dob')}
        hint={t('details.dobHint')}
        inputMode="decimal"
        autoComplete="birthdate-full"
        returnKeyType="done"
        findError={findDobError}
      />
      <Field
        label={t('details.gender')}
        error={gender.fieldState.error?.message}
      >
        <Stack gap="sm">
          {GENDERS.map(value => (
            <SelectableCard
              key={value}
              title={t(`gender.${value}`)}
              isSelected={value === gender.field.value}
              onPress={() => gender.field.onChange(value)}
            />
          ))}
        </Stack>
      </Field>
    </Stack>
  );
}
