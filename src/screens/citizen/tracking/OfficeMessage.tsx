import { getStep } from '@arzi/domain';
import { Quote } from '../../../components';
import { useClock } from '../../../hooks';
import { useFormat } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';
import type { LoadedApplication } from './ApplicationLoader';
import { useWorkflowNames } from './useWorkflowNames';

/** What the office has written: its open question, a step's instructions or the reason for a rejection. */
export function OfficeMessage({
  application,
  serviceVersion,
}: LoadedApplication) {
  const format = useFormat();
  const now = useClock().now();
  const names = useWorkflowNames(application.tenantId);
  const { query, decision, officeId, currentStepId } = application;

  function formatCaption(role: string | null, instant: string) {
    return joinDetails(
      names.getRoleName(role),
      names.getOfficeName(officeId),
      format.relativeDay(instant, now),
    );
  }

  if (query?.kind === 'step') {
    const step = getStep(serviceVersion, currentStepId);
    return (
      <Quote
        text={format.localize(step.instructions) || names.getStepName(step)}
        caption={names.getDepartmentName(step.departmentId)}
      />
    );
  }
  if (query) {
    return (
      <Quote
        text={query.comment}
        caption={formatCaption(query.raisedByRole, query.raisedAt)}
      />
    );
  }
  return decision?.comment ? (
    <Quote
      text={decision.comment}
      caption={formatCaption(decision.actorRole, decision.at)}
    />
  ) : null;
}
