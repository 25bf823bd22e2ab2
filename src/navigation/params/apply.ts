import type { FieldError, SavedBeneficiary } from '@arzi/domain';

export type ApplyParams = {
  /** Starts or resumes a draft. With `mode`, an operator starts one for a walk-in. */
  Apply: { serviceId: string; mode?: 'kiosk' | 'office' };
  ApplicationForm: {
    draftId: string;
    pageIndex?: number;
    /** Continue skips the pages that need no attention. */
    returnsToReview?: boolean;
    /** Shown when the page opens. */
    errorsByKey?: Record<string, FieldError>;
  };
  EditWalkIn: { draftId: string };
  Review: { draftId: string };
  SubmitQueued: { draftId: string };
  Acknowledgement: { applicationId: string; claimCode?: string };
  Beneficiaries: undefined;
  EditBeneficiary: { beneficiary?: SavedBeneficiary };
};
