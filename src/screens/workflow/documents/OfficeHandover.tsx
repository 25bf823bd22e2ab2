import { isAwaitingHandover, type IssuedDocument } from '@arzi/domain';
import { useApplication } from '../../../hooks';
import { HandoverButton } from '../../shared/handover/HandoverButton';

/** Lets the office record that a printed output was collected at its counter. */
export function OfficeHandover({ document }: { document: IssuedDocument }) {
  const application = useApplication(document.applicationId).data;
  return (
    application?.documentIds.output === document.id &&
    isAwaitingHandover(application) && (
      <HandoverButton application={application} variant="secondary" />
    )
  );
}
