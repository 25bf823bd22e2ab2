export type TrackingParams = {
  ServiceDetail: { serviceId: string };
  Tracker: { applicationId: string };
  Reply: { applicationId: string };
  Feedback: { applicationId: string };
  Appeal: { applicationId: string };
};
