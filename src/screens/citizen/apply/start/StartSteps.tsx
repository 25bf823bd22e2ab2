import {
  createPrefilledValues,
  listOpenApplications,
  type Mode,
  type Service,
  type ServiceVersion,
} from '@arzi/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { Screen, Skeleton } from '../../../../components';
import { useAppNavigation, useSession } from '../../../../hooks';
import { useDrafts, useDraftStore } from '../../../../hooks/useDrafts';
import type { useEarlierAnswers } from '../../../../hooks/useEarlierAnswers';
import { useFormat } from '../../../../i18n';
import type { NewDraft } from '../../../../stores/drafts/draftStore';
import { ApplicantStep } from './ApplicantStep';
import { EligibilityStep } from './EligibilityStep';
import { NotOfferedStep } from './NotOfferedStep';
import { ResumeStep } from './ResumeStep';
import { WalkInStep } from './WalkInStep';

interface Props {
  service: Service;
  version: ServiceVersion;
  history: ReturnType<typeof useEarlierAnswers>;
  requestedMode?: Mode;
}

/** The questions before the form. Creates the draft once none is left. */
export function StartSteps({
  service,
  version,
  history,
  requestedMode,
}: Props) {
  const navigation = useAppNavigation();
  const { profile, isOperator } = useSession();
  const { createDraft } = useDraftStore();
  const title = useFormat().localize(service.name);
  const drafts = useDrafts().filter(draft => draft.serviceId === service.id);
  const duplicates = listOpenApplications(history.applications, service.id);

  const canWalkIn = isOperator && service.modes.some(mode => mode !== 'online');
  const canApplyOnline = service.modes.includes('online') && !requestedMode;
  const [isStartingNew, setIsStartingNew] = useState(
    requestedMode !== undefined || drafts.length + duplicates.length === 0,
  );
  const [isWalkIn, setIsWalkIn] = useState(
    canWalkIn && canApplyOnline ? undefined : canWalkIn,
  );
  const [walkInChoice, setWalkInChoice] =
    useState<Pick<NewDraft, 'mode' | 'walkIn'>>();
  const [eligibilityAnswers, setEligibilityAnswers] = useState(
    version.eligibility?.length ? undefined : {},
  );

  function renderNextStep() {
    const stepProps = { title, onBack: navigation.goBack };
    if (!canWalkIn && !canApplyOnline) {
      return <NotOfferedStep {...stepProps} service={service} />;
    }
    if (!isStartingNew) {
      return (
        <ResumeStep
          {...stepProps}
          drafts={drafts}
          duplicates={duplicates}
          onStartNew={() => setIsStartingNew(true)}
        />
      );
    }
    if (isWalkIn === undefined) {
      return <ApplicantStep {...stepProps} onSelect={setIsWalkIn} />;
    }
    if (!eligibilityAnswers) {
      return (
        <EligibilityStep
          {...stepProps}
          version={version}
          onEligible={setEligibilityAnswers}
        />
      );
    }
    if (isWalkIn && !walkInChoice) {
      return (
        <WalkInStep
          {...stepProps}
          service={service}
          defaultMode={requestedMode}
          onContinue={setWalkInChoice}
        />
      );
    }
    return null;
  }

  const openNewDraft = useEffectEvent(() => {
    const { mode = 'online', walkIn = null } = walkInChoice ?? {};
    const applicant = walkIn ?? profile;
    const earlierAnswers = walkIn ? [] : history.earlierAnswers;
    const draftId = createDraft({
      tenantId: service.tenantId,
      serviceId: service.id,
      version: version.version,
      values: applicant
        ? createPrefilledValues(version, applicant, earlierAnswers)
        : {},
      mode,
      walkIn,
      eligibilityAnswers: eligibilityAnswers ?? {},
    });
    navigation.replace('ApplicationForm', { draftId });
  });

  const nextStep = renderNextStep();
  const isComplete = nextStep === null;
  useEffect(() => {
    if (isComplete) {
      openNewDraft();
    }
  }, [isComplete]);

  return (
    nextStep ?? (
      <Screen title={title} onBack={navigation.goBack}>
        <Skeleton />
      </Screen>
    )
  );
}
