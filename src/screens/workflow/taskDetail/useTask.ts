import {
  actionSchema,
  createHistoryQuery,
  findActingGrant,
  findNextTaskId,
  hasConflictOfInterest,
  noteSchema,
  officialDataSchema,
  type Application,
  type Staff,
  type TaskFilters,
} from '@arzi/domain';
import {
  useApplication,
  useApplicationVersion,
  useLiveDocument,
  useLiveQuery,
  useSession,
} from '../../../hooks';
import { useQueuedTaskIds, useTaskQueue } from '../../../hooks/useTaskQueue';
import type { Task } from '../decision/useStepForm';

const WHOLE_LIST = { pageSize: Infinity };

type TaskAccess = 'open' | 'queued' | 'conflictOfInterest' | 'readOnly';

export interface LoadedTask extends Task {
  access: TaskAccess;
  /** False when the officials' earlier findings could not be loaded. */
  hasOfficialData: boolean;
  nextTaskId: string | undefined;
  position: { index: number; taskCount: number } | null;
}

export type TaskHistory = ReturnType<typeof useTaskHistory>;

function getAccess(staff: Staff | null, application: Application): TaskAccess {
  if (!staff || !findActingGrant(staff, application)) {
    return 'readOnly';
  }
  return hasConflictOfInterest(staff, application)
    ? 'conflictOfInterest'
    : 'open';
}

/** Staff may not read the internal record of their own application. */
function useCanReadInternalData(application: Application | null | undefined) {
  return application?.applicantUid !== useSession().uid;
}

/** `task` is undefined until it has loaded; `blockingResource` then says why. */
export function useTask(applicationId: string, filters?: TaskFilters) {
  const { staff } = useSession();
  const { data: tasks, taskIds, taskCount } = useTaskQueue(filters);
  const queuedTaskIds = useQueuedTaskIds();
  const index = taskIds.indexOf(applicationId);
  const resource = useApplication(applicationId);
  // The queue's copy opens a task at once, and offline.
  const listedTask = tasks?.[index];
  const application =
    listedTask && listedTask.revision > (resource.data?.revision ?? -1)
      ? listedTask
      : resource.data;
  const version = useApplicationVersion(application);
  const officialData = useLiveDocument(
    useCanReadInternalData(application)
      ? `officialData/${applicationId}`
      : null,
    officialDataSchema,
  );

  const task: LoadedTask | undefined =
    application && version.data && !officialData.isLoading
      ? {
          application,
          serviceVersion: version.data,
          officialData: officialData.data?.values ?? {},
          hasOfficialData: officialData.error === null,
          access: queuedTaskIds.has(applicationId)
            ? 'queued'
            : getAccess(staff, application),
          nextTaskId: findNextTaskId(taskIds, applicationId, queuedTaskIds),
          position: index >= 0 && taskCount ? { index, taskCount } : null,
        }
      : undefined;
  return { task, resource, blockingResource: application ? version : resource };
}

export function useTaskHistory(application: Application) {
  const actions = useLiveQuery(
    createHistoryQuery(application.id, 'actions'),
    actionSchema,
    WHOLE_LIST,
  );
  const notes = useLiveQuery(
    useCanReadInternalData(application)
      ? createHistoryQuery(application.id, 'notes')
      : null,
    noteSchema,
    WHOLE_LIST,
  );
  return {
    actions,
    entries: (actions.data ?? []).map(action => ({
      action,
      note: notes.data?.find(note => note.sequence === action.sequence),
    })),
  };
}
