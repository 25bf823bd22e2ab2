import { parseEmailAddress } from '@arzi/domain';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type ControlledProps } from './FormTextField';

interface Props<Values extends FieldValues> extends ControlledProps<Values> {
  returnKeyType: 'next' | 'send';
  onSubmitEditing(): void;
}

export function EmailField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      {...props}
      label={t('email.label')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      findError={text =>
        parseEmailAddress(text) ? undefined : t('email.invalid')
      }
    />
  );
}
