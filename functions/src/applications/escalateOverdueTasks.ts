import { applyEscalation, createEscalationCandidatesQuery } from '@arzi/domain';
import pMap from 'p-map';
import type { ScheduledTask } from '../core/feature';
import { iteratePages } from '../core/records';
import { changeApplication, readWorkflowStates } from './workflowStore';

export const escalateOverdueTasks: ScheduledTask = {
  name: 'escalateOverdueTasks',
  schedule: 'every day 06:00',
  async run(context) {
    for await (const page of iteratePages(
      context,
      createEscalationCandidatesQuery(context.now),
    )) {
      const states = await readWorkflowStates(
        context,
        page.map(snapshot => snapshot.id),
      );
      const overdueIds = states.flatMap(state =>
        state && applyEscalation(state) !== state ? state.application.id : [],
      );
      await pMap(
        overdueIds,
        id => changeApplication(context, id, applyEscalation),
        { concurrency: 10 },
      );
    }
  },
};
