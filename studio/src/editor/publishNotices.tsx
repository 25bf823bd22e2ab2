import type { Service } from '@arzi/domain';
import { countAffectedDraftsContract } from '@arzi/domain/src/authoring';
import useSWR from 'swr';
import { Link } from 'wouter';
import { useServices, useWorkspace } from '../app/contexts';
import { formatCount, formatText } from '../components/format';
import { Notice, Resource } from '../components/states';
import { useEditor } from './editorContext';
import { getDraftLink } from './locations';

export function ReplacementNotices({ service }: { service: Service }) {
  const { call } = useServices();
  const { base } = useEditor().draft;
  const affectedDrafts = useSWR(['affectedDrafts', service.id], () =>
    call(countAffectedDraftsContract, { serviceId: service.id }),
  );
  return (
    <>
      {base === null && (
        <Notice tone="attention">
          “{formatText(service.name)}” already has this web address, so this
          draft replaces it. To publish a separate service, change the address
          under Details.
        </Notice>
      )}
      {base !== null && base.version !== service.currentVersion && (
        <Notice tone="attention">
          Version {service.currentVersion} was published after this draft was
          started. Its changes are not in this draft.
        </Notice>
      )}
      {!service.active && (
        <Notice tone="attention">
          The service is deactivated, and stays so until you reactivate it.
        </Notice>
      )}
      <Resource resource={affectedDrafts}>
        {({ draftCount }) => (
          <Notice tone={draftCount > 0 ? 'attention' : 'info'}>
            <strong>
              This affects {formatCount(draftCount, 'unsent draft')}.
            </strong>{' '}
            Applicants restart a draft on the new form, with the answers that
            still fit. Submitted applications finish on their own version.
          </Notice>
        )}
      </Resource>
    </>
  );
}

/** A task waits unseen when no official holds its role in the application's office. */
export function OfficeNotice() {
  const { offices } = useWorkspace();
  const { content, draft } = useEditor();
  const { officeRouting, steps } = content.value;
  const hasOfficialStep = steps.some(({ actor }) => actor === 'official');
  return offices.length > 0 && hasOfficialStep && !officeRouting ? (
    <Notice tone="attention">
      Applications will reach only officials whose role names no office. Check
      with your administrator that there are some, or{' '}
      <Link href={getDraftLink(draft.id, 'steps')}>
        send applications to local offices
      </Link>
      .
    </Notice>
  ) : null;
}
