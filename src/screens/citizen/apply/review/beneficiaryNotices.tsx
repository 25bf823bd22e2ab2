import { hasSameName, listOpenApplications, type Person } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Notice, useToast } from '../../../../components';
import { useAction, useIsOnline } from '../../../../hooks';
import { useBeneficiaries } from '../../../../hooks/useBeneficiaries';
import { useEarlierAnswers } from '../../../../hooks/useEarlierAnswers';
import { DuplicateNotice } from '../DuplicateNotice';

interface WarningProps {
  serviceId: string;
  beneficiary: Person;
}

export function DuplicateWarning({ serviceId, beneficiary }: WarningProps) {
  const { applications } = useEarlierAnswers();
  const duplicate = listOpenApplications(applications, serviceId).find(
    application => hasSameName(application.beneficiary, beneficiary),
  );
  return duplicate ? <DuplicateNotice application={duplicate} /> : null;
}

interface OfferProps {
  applicant: Person;
  beneficiary: Person;
}

export function SaveBeneficiaryOffer({ applicant, beneficiary }: OfferProps) {
  const { t } = useTranslation(['apply', 'common']);
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { beneficiaries, saveBeneficiary } = useBeneficiaries();
  const save = useAction(async () => {
    await saveBeneficiary(beneficiary);
    showToast(t('beneficiaries.saved', { name: beneficiary.name }));
  });
  const isKnown = [applicant, ...(beneficiaries.data ?? [])].some(person =>
    hasSameName(person, beneficiary),
  );
  if (isKnown || !beneficiaries.data || !beneficiary.dob || !isOnline) {
    return null;
  }
  return (
    <Notice
      tone={save.error ? 'error' : 'info'}
      icon="person-add"
      message={
        save.errorMessage ??
        t('beneficiaries.offer', { name: beneficiary.name })
      }
      action={{ label: t('common:save'), onPress: save.run }}
    />
  );
}
