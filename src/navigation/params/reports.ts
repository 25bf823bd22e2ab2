import type { PendencyCell, ReportScope } from '@arzi/domain';

export type ReportParams = {
  /** The applications in one cell of the pendency report, or the overdue ones in a scope. */
  ReportApplications: { title: string; subtitle: string; today: string } & (
    { cell: PendencyCell } | { overdueScope: ReportScope }
  );
  ServiceReport: {
    serviceId: string;
    reportId: string;
    title: string;
    officeId?: string;
  };
  Exports: undefined;
  Export: { exportId: string };
};
