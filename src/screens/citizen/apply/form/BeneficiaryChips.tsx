import { createBeneficiaryValues, type ServiceVersion } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Chip, ChipRow, Stack, Text } from '../../../../components';
import type { DefinitionForm } from '../../../../components/form';
import { useSession } from '../../../../hooks';
import { useBeneficiaries } from '../../../../hooks/useBeneficiaries';

interface Props {
  form: DefinitionForm;
  version: ServiceVersion;
}

/** Fills the beneficiary's fields from the profile or a saved beneficiary. */
export function BeneficiaryChips({ form, version }: Props) {
  const { t } = useTranslation('apply');
  const { profile } = useSession();
  const savedPeople = useBeneficiaries().beneficiaries.data ?? [];
  const currentName = useStore(
    form.store,
    ({ evaluation }) =>
      evaluation.normalizedValues[version.beneficiary?.nameKey ?? ''],
  );
  if (!profile || savedPeople.length === 0) {
    return null;
  }

  return (
    <Stack gap="xs">
      <Text variant="small" color="secondaryText">
        {t('form.fillFor')}
      </Text>
      <ChipRow>
        {[profile, ...savedPeople].map((person, index) => (
          <Chip
            key={index}
            label={person === profile ? t('applicant.self') : person.name}
            isSelected={person.name === currentName}
            onPress={() =>
              form.setValues(createBeneficiaryValues(version, person))
            }
          />
        ))}
      </ChipRow>
    </Stack>
  );
}
