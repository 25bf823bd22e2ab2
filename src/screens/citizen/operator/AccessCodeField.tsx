import { ACCESS_CODE_LENGTH, parseAccessCode } from '@arzi/domain';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormTextField,
  type ControlledProps,
} from '../../shared/signIn/FormTextField';

interface Props<Values extends FieldValues> extends ControlledProps<Values> {
  label: string;
  hint: string;
  onSubmit(): void;
}

export function AccessCodeField<Values extends FieldValues>({
  onSubmit,
  ...fieldProps
}: Props<Values>) {
  const { t } = useTranslation('operator');
  return (
    <FormTextField
      {...fieldProps}
      inputMode="numeric"
      autoComplete="off"
      returnKeyType="done"
      onSubmitEditing={() => onSubmit()}
      findError={text =>
        parseAccessCode(text)
          ? undefined
          : t('codeInvalid', { length: ACCESS_CODE_LENGTH })
      }
    />
  );
}
