export type ApplyParams = {
  /** Starts or resumes a draft. `mode` is set by an operator. */
  Apply: { serviceId: string; mode?: 'kiosk' | 'office' };
  ApplicationForm: { draftId: string; sectionId?: string };
  Review: { draftId: string };
  Acknowledgement: { applicationId: string };
  Beneficiaries: undefined;
};
