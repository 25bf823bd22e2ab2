export type TaskParams = {
  TaskDetail: { applicationId: string };
  BulkAction: { applicationIds: string[] };
};
