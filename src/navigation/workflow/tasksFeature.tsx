import { decideApplicationContract, decideInBulkContract } from '@arzi/domain';
import { BulkActionScreen } from '../../screens/workflow/bulk/BulkActionScreen';
import { BulkResultScreen } from '../../screens/workflow/bulk/BulkResultScreen';
import { TaskDetailScreen } from '../../screens/workflow/taskDetail/TaskDetailScreen';
import {
  createBulkReport,
  getBulkReportStore,
} from '../../stores/bulkReportStore';
import { getDecisionDrafts } from '../../stores/decisionDrafts';
import { defineOutboxHandler } from '../../stores/outbox/outboxHandler';
import { removeAttachedFiles } from '../../stores/removeAttachedFiles';
import type { Feature } from '../feature';
import { RootStack } from '../stack';

export const tasksFeature: Feature = {
  screens: (
    <>
      <RootStack.Screen name="TaskDetail" component={TaskDetailScreen} />
      <RootStack.Screen name="BulkAction" component={BulkActionScreen} />
      <RootStack.Screen name="BulkResult" component={BulkResultScreen} />
    </>
  ),
  outboxHandlers: [
    defineOutboxHandler(decideApplicationContract, {
      async onCompleted({ applicationId, formData }, _response, scope) {
        await getDecisionDrafts(scope).removeDraft(applicationId);
        await removeAttachedFiles(scope, formData);
      },
      onOpen: ({ applicationId }, navigation) =>
        navigation.navigate('TaskDetail', { applicationId }),
    }),
    defineOutboxHandler(decideInBulkContract, {
      onCompleted: (request, response, scope) =>
        getBulkReportStore(scope).keepIfFailed(
          createBulkReport(request, response),
        ),
    }),
  ],
};
