import { applyEscalation, createEscalationCandidatesQuery } from '@arzi/domain';
import pMap from 'p-map';
import type { Context } from '../core/context';
import type { ScheduledTask } from '../core/feature';
import { iteratePages } from '../core/records';
import { changeApplication, readWorkflowStates } from './workflowStore';

/** Reads without a transaction, because a service with no `escalation` keeps its overdue tasks as candidates. */
async function* iterateEscalationIds(context: Context): AsyncGenerator<string> {
  const query = createEscalationCandidatesQuery(context.now);
  for await (const page of iteratePages(context, query)) {
    const states = await readWorkflowStates(
      context,
      page.map(snapshot => snapshot.id),
    );
    yield* states.flatMap(state =>
      state && applyEscalation(state) !== state ? state.application.id : [],
    );
  }
}

export const escalateOverdueTasks: ScheduledTask = {
  name: 'escalateOverdueTasks',
  schedule: 'every day 06:00',
  async run(context) {
    await pMap(
      iterateEscalationIds(context),
      id => changeApplication(context, id, applyEscalation),
      {
        concurrency: 10,
        stopOnError: false,
      },
    );
  },
};
