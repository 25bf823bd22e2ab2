export type TrackingParams = {
  ServiceDetail: { serviceId: string };
  Tracker: { applicationId: string };
  Answers: { applicationId: string };
  Reply: { applicationId: string };
  Feedback: { applicationId: string; rating: number };
  Appeal: { applicationId: string };
};
