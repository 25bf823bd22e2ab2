import {
  demographicsSchema,
  parseTypedDate,
  type Demographics,
  type Gender,
  type Person,
} from '@arzi/domain';
import { useForm } from 'react-hook-form';

export interface IdentityFormValues {
  dob: string;
  gender: Gender | null;
  identityNumber: string;
  hasConsent: boolean;
}

/** `dob` and `gender` are asked only when `person` lacks them. */
export function useIdentityForm(
  person: Person,
  onSubmit: (person: Demographics, identityNumber: string) => Promise<void>,
) {
  const { control, handleSubmit } = useForm<IdentityFormValues>({
    defaultValues: {
      dob: '',
      gender: null,
      identityNumber: '',
      hasConsent: false,
    },
  });
  const submit = handleSubmit(values =>
    onSubmit(
      demographicsSchema.parse({
        name: person.name,
        dob: person.dob ?? parseTypedDate(values.dob),
        gender: person.gender ?? values.gender,
      }),
      values.identityNumber,
    ),
  );
  return { control, submit: () => submit() };
}
