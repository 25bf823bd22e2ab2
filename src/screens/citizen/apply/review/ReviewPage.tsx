import {
  getBeneficiary,
  listDeliveryModes,
  type FormEvaluation,
  type Person,
  type SubmitRefusal,
  type VerifiedIdentity,
} from '@arzi/domain';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button, Checkbox, Notice, Screen } from '../../../../components';
import { FormAnswers } from '../../../../components/form';
import { useAppNavigation, useCatalogue, useIsOnline } from '../../../../hooks';
import { useDraftStore } from '../../../../hooks/useDrafts';
import { useFormat } from '../../../../i18n';
import { StatusBanner } from '../../../shared/status/StatusBanner';
import type { LoadedDraft } from '../DraftLoader';
import { FeeTotal } from '../FeeTotal';
import { ApplicantCard } from './ApplicantCard';
import { DuplicateWarning, SaveBeneficiaryOffer } from './beneficiaryNotices';
import { RefusalNotice } from './RefusalNotice';
import { DeliveryCard, FeeCard, SignatureCard } from './reviewCards';
import { useDraftSignature } from './useDraftSignature';
import { useOpenForm } from './useOpenForm';
import { useSubmitDraft } from './useSubmitDraft';

interface Props extends LoadedDraft {
  applicant: Person;
  evaluation: FormEvaluation;
  identity: VerifiedIdentity | null;
  refusal: SubmitRefusal | undefined;
  onRefused(refusal: SubmitRefusal): void;
}

export function ReviewPage(props: Props) {
  const { draft, service, version, evaluation, identity, refusal } = props;
  const { t } = useTranslation('apply');
  const { localize } = useFormat();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { updateDraft } = useDraftStore();
  const department = useCatalogue().departmentsById.get(service.departmentId);
  const { openField, openFirstError } = useOpenForm(props);
  const signing = useDraftSignature(props, evaluation);
  const submit = useSubmitDraft(props, props.onRefused);
  const scrollRef = useRef<ScrollView>(null);
  const [isDeclared, setIsDeclared] = useState(false);
  const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);

  const visibleRefusal = submit.isBusy ? undefined : refusal;
  useEffect(() => {
    if (visibleRefusal) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [visibleRefusal]);

  const { normalizedValues, feePaise, errorsByKey } = evaluation;
  const beneficiary = getBeneficiary(
    version,
    normalizedValues,
    props.applicant,
  );
  const needsSignature = version.needsESign && !signing.signature;
  const deliveryModes = listDeliveryModes(version);
  const deliveryMode =
    deliveryModes.find(mode => mode === (draft.deliveryMode ?? draft.mode)) ??
    deliveryModes[0];

  function signOrSubmit() {
    setHasTriedToSubmit(true);
    if (Object.keys(errorsByKey).length > 0) {
      openFirstError(errorsByKey);
    } else if (!isDeclared) {
      scrollRef.current?.scrollToEnd();
    } else if (needsSignature) {
      void signing.signDraft();
    } else {
      void submit.run({
        evaluation,
        deliveryMode,
        identityCheckId: identity?.checkId,
        signatureId: signing.signature?.signatureId,
      });
    }
  }

  return (
    <Screen
      title={t('review.title')}
      subtitle={localize(service.name)}
      background="muted"
      onBack={navigation.goBack}
      banner={<StatusBanner />}
      scrollRef={scrollRef}
      footer={
        <>
          <FeeTotal
            label={t(feePaise > 0 ? 'fee.paidNext' : 'fee.label')}
            feePaise={feePaise}
          />
          <Button
            label={t(needsSignature ? 'review.sign' : 'review.submit')}
            isBusy={submit.isBusy || signing.isSigning}
            isDisabled={needsSignature && !isOnline}
            onPress={signOrSubmit}
          />
        </>
      }
    >
      {visibleRefusal && <RefusalNotice {...props} refusal={visibleRefusal} />}
      {needsSignature && !isOnline && (
        <Notice tone="attention" message={t('review.signOffline')} />
      )}
      {!draft.walkIn && (
        <DuplicateWarning serviceId={service.id} beneficiary={beneficiary} />
      )}
      <ApplicantCard draft={draft} identity={identity} />
      <FormAnswers
        content={version}
        values={normalizedValues}
        hiddenKeys={evaluation.hiddenKeys}
        onChangePage={page => openField(page.fields[0]?.key)}
      />
      <DeliveryCard
        modes={deliveryModes}
        selectedMode={deliveryMode}
        onSelect={mode => updateDraft(draft.id, { deliveryMode: mode })}
      />
      <FeeCard evaluation={evaluation} />
      {!draft.walkIn && (
        <SaveBeneficiaryOffer
          applicant={props.applicant}
          beneficiary={beneficiary}
        />
      )}
      {version.needsESign && (
        <SignatureCard signedAt={signing.signature?.signedAt} />
      )}
      <Checkbox
        label={t(
          draft.walkIn ? 'review.walkInDeclaration' : 'review.declaration',
          { department: localize(department?.name) },
        )}
        isChecked={isDeclared}
        onChange={setIsDeclared}
        error={
          hasTriedToSubmit && !isDeclared
            ? t('review.declarationRequired')
            : undefined
        }
      />
      {signing.eSignModal}
    </Screen>
  );
}
