import {
  applyRefusal,
  compileForm,
  DEFAULT_TIME_ZONE,
  evaluateForm,
  getCalendarDate,
  getIdentitySubject,
  getProfileIdentity,
  isProofOfSubject,
} from '@arzi/domain';
import { useState } from 'react';
import { useCatalogue, useClock, useSession } from '../../../../hooks';
import { useDraftStore } from '../../../../hooks/useDrafts';
import type { ScreenProps } from '../../../../navigation/stack';
import { IdentityStep } from '../../identity/IdentityStep';
import { DraftLoader, type LoadedDraft } from '../DraftLoader';
import { ReviewPage } from './ReviewPage';
import { useOpenForm } from './useOpenForm';
import { useRefusals } from './useRefusals';

type Props = ScreenProps<'Review'>;

/** The identity check, while the service needs one, and then the review. */
function ReviewSteps({ navigation, ...loadedDraft }: LoadedDraft & Props) {
  const { draft, version } = loadedDraft;
  const { profile } = useSession();
  const { updateDraft } = useDraftStore();
  const { openField } = useOpenForm(loadedDraft);
  const timeZone = useCatalogue().tenant?.timeZone ?? DEFAULT_TIME_ZONE;
  const today = getCalendarDate(useClock().now(), timeZone);
  const evaluation = evaluateForm(compileForm(version), draft.values, {
    today,
  });
  const { refusals, addRefusal } = useRefusals(draft.id, evaluation);
  // Read once, so that a match made here shows its result before the review.
  const [profileIdentity] = useState(profile && getProfileIdentity(profile));

  const applicant = draft.walkIn ?? profile;
  if (!applicant) {
    return null;
  }
  const subject = getIdentitySubject(
    version,
    evaluation.normalizedValues,
    applicant,
  );
  const canUseProfile =
    !draft.walkIn && !refusals.some(({ code }) => code === 'identity-required');
  const identity = [
    draft.identity,
    canUseProfile ? profileIdentity : null,
  ].find(check => check && isProofOfSubject(check.person, subject));
  const checksBeneficiary = version.identitySubject === 'beneficiary';

  function editSubject() {
    if (checksBeneficiary) {
      openField(version.beneficiary?.nameKey);
    } else if (draft.walkIn) {
      navigation.navigate('EditWalkIn', { draftId: draft.id });
    } else {
      navigation.navigate('EditProfile');
    }
  }

  if (version.needsIdentity && !identity) {
    const ownSubject = checksBeneficiary ? 'beneficiary' : 'self';
    return (
      <IdentityStep
        person={subject}
        subject={draft.walkIn ? 'walkIn' : ownSubject}
        onVerified={check => updateDraft(draft.id, { identity: check })}
        onEditPerson={editSubject}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <ReviewPage
      {...loadedDraft}
      applicant={applicant}
      evaluation={refusals.reduce(applyRefusal, evaluation)}
      identity={(version.needsIdentity && identity) || null}
      refusal={refusals.at(-1)}
      onRefused={addRefusal}
    />
  );
}

export function ReviewScreen(props: Props) {
  return (
    <DraftLoader draftId={props.route.params.draftId}>
      {loadedDraft => <ReviewSteps {...props} {...loadedDraft} />}
    </DraftLoader>
  );
}
