import { submitApplicationContract } from '@arzi/domain';
import { ApplicationFormScreen } from '../../screens/citizen/apply/form/ApplicationFormScreen';
import { ApplyBackground } from '../../screens/citizen/apply/ApplyBackground';
import { ReviewScreen } from '../../screens/citizen/apply/review/ReviewScreen';
import { SubmitQueuedScreen } from '../../screens/citizen/apply/review/SubmitQueuedScreen';
import { ApplyScreen } from '../../screens/citizen/apply/start/ApplyScreen';
import { EditWalkInScreen } from '../../screens/citizen/apply/start/EditWalkInScreen';
import { BeneficiariesScreen } from '../../screens/citizen/beneficiaries/BeneficiariesScreen';
import { EditBeneficiaryScreen } from '../../screens/citizen/beneficiaries/EditBeneficiaryScreen';
import { getDraftStore } from '../../stores/drafts/draftStore';
import { defineOutboxHandler } from '../../stores/outbox/outboxHandler';
import type { Feature } from '../feature';
import { RootStack } from '../stack';

export const applyFeature: Feature = {
  screens: (
    <>
      <RootStack.Screen name="Apply" component={ApplyScreen} />
      <RootStack.Screen
        name="ApplicationForm"
        component={ApplicationFormScreen}
      />
      <RootStack.Screen name="EditWalkIn" component={EditWalkInScreen} />
      <RootStack.Screen name="Review" component={ReviewScreen} />
      <RootStack.Screen name="SubmitQueued" component={SubmitQueuedScreen} />
      <RootStack.Screen name="Beneficiaries" component={BeneficiariesScreen} />
      <RootStack.Screen
        name="EditBeneficiary"
        component={EditBeneficiaryScreen}
      />
    </>
  ),
  Background: ApplyBackground,
  outboxHandlers: [
    defineOutboxHandler(submitApplicationContract, {
      onCompleted: (request, { application, claimCode }, scope) =>
        getDraftStore(scope).completeDraft(request.idempotencyKey, {
          applicationId: application.id,
          claimCode: claimCode ?? undefined,
        }),
      onOpen: (request, navigation) =>
        navigation.navigate('Review', { draftId: request.idempotencyKey }),
    }),
  ],
};
