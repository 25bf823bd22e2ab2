import {
  decideInBulkContract,
  evaluateStepForm,
  hashApprovalContent,
  officialDataSchema,
  type Application,
  type FormValues,
  type ServiceVersion,
} from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components';
import {
  useAction,
  useAppNavigation,
  useClock,
  useDevice,
  useOutbox,
  useServices,
} from '../../../hooks';
import { useFormat } from '../../../i18n';
import { createBulkReport } from '../../../stores/bulkReportStore';
import { useESign } from '../../shared/esign/useESign';
import { needsSignature } from '../decision/actions';
import type { DecisionFields } from '../decision/useDecisionInput';
import { getWording, joinDetails } from '../decision/useTaskLabels';

/** Signs once for all of `tasks` where the service asks for it, sends them, and shows the results. */
export function useBulkDecision(
  tasks: [Application, ...Application[]],
  serviceVersion: ServiceVersion,
) {
  const { t } = useTranslation(['bulk', 'tasks']);
  const { localize } = useFormat();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const clock = useClock();
  const { createId } = useDevice();
  const { database } = useServices();
  const outbox = useOutbox();
  const { requestSignature, eSignModal } = useESign();
  const [firstTask] = tasks;

  /** Rules read each task's own data, so the shared form can normalise differently for each. */
  async function hashApproval(application: Application, formData: FormValues) {
    const { id, revision } = application;
    const stored = await database.getDocument(
      `officialData/${id}`,
      officialDataSchema,
    );
    const officialData = stored?.values ?? {};
    const { normalizedValues } = evaluateStepForm(
      { application, serviceVersion, officialData, now: clock.now() },
      formData,
    );
    return hashApprovalContent(id, revision, normalizedValues);
  }

  const sending = useAction(
    async (fields: DecisionFields, formData: FormValues) => {
      const label = joinDetails([
        t(`action.${getWording(fields.action, firstTask)}`, {
          taskCount: tasks.length,
        }),
        localize(firstTask.serviceName),
      ]);
      const signature = needsSignature(fields.action, serviceVersion)
        ? await requestSignature({
            contentHashes: await Promise.all(
              tasks.map(task => hashApproval(task, formData)),
            ),
            description: label,
          })
        : null;
      if (signature && signature.status !== 'signed') {
        return;
      }
      const request = {
        ...fields,
        formData,
        idempotencyKey: createId(),
        serviceId: firstTask.serviceId,
        version: firstTask.version,
        stepId: firstTask.currentStepId ?? '',
        items: tasks.map(({ id, revision }) => ({
          applicationId: id,
          expectedRevision: revision,
        })),
        signatureId: signature?.signatureId,
      };
      const result = await outbox.send(decideInBulkContract, request, {
        label,
        groupKey: request.idempotencyKey,
      });
      if (!navigation.isFocused()) {
        return;
      }
      if (result.status === 'sent') {
        const report = createBulkReport(request, result.response);
        navigation.replace('BulkResult', { report });
      } else {
        showToast(`${t('tasks:queued.title')}: ${label}`, 'info');
        navigation.goBack();
      }
    },
  );

  return { sending, eSignModal };
}
