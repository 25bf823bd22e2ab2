import type { JobHandler } from '../jobs/jobType';
import type { Callable } from './callable';
import type { Context } from './context';
import type { Route } from './route';

export interface ScheduledTask {
  /** The deployed function's name. */
  name: string;
  /** Cloud Scheduler syntax, in Asia/Kolkata. Running a task more often must be harmless. */
  schedule: string;
  run(context: Context): Promise<void>;
}

/** What one directory of functions/src adds to the deployment. */
export interface Feature {
  callables?: Callable[];
  routes?: Route[];
  jobHandlers?: JobHandler[];
  scheduledTasks?: ScheduledTask[];
}
