export type ReportParams = {
  ServiceReport: { serviceId: string; reportId: string };
  Export: { serviceId?: string } | undefined;
};
