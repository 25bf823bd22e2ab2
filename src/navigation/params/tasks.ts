import type {
  Application,
  FormValues,
  OfficialAction,
  TaskFilters,
} from '@arzi/domain';
import type { BulkReport } from '../../stores/bulkReportStore';

export type TaskParams = {
  /** `filters` identifies the queue that supplies the next task. */
  TaskDetail: { applicationId: string; filters?: TaskFilters };
  BulkAction: {
    action: OfficialAction;
    /** As the official saw them, so that a task that has changed since is refused. */
    tasks: [Application, ...Application[]];
    /** What was typed for the attempt that is being retried. */
    earlierInput?: { comment: string; formData: FormValues };
  };
  BulkResult: { report: BulkReport };
};
