import type { DefinitionDraft } from '@arzi/domain/src/studio';
import { useState } from 'react';
import { Link } from 'wouter';
import { useServices, useWorkspace } from '../app/contexts';
import { IconButton } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { formatInstant, formatText } from '../components/format';
import { Badge } from '../components/states';
import { Table } from '../components/Table';
import { getDraftLink } from '../editor/locations';
import { findDepartment } from './departments';

const getDraftName = (draft: DefinitionDraft) =>
  formatText(draft.name) || 'Untitled service';

export function DraftTable({
  drafts,
  onDeleted,
}: {
  drafts: DefinitionDraft[];
  onDeleted(): Promise<unknown>;
}) {
  const { deleteDraft } = useServices().drafts;
  const workspace = useWorkspace();
  const [draftToDelete, setDraftToDelete] = useState<DefinitionDraft | null>(
    null,
  );
  const isOwn = (draft: DefinitionDraft) =>
    draft.ownerUid === workspace.staff.uid;
  return (
    <>
      <Table
        items={drafts.toSorted((first, second) =>
          second.updatedAt.localeCompare(first.updatedAt),
        )}
        getKey={draft => draft.id}
        columns={{
          Draft: draft => (
            <div className="row">
              <Link className="title-link" href={getDraftLink(draft.id)}>
                {getDraftName(draft)}
              </Link>
              <Badge tone="attention">
                {draft.base
                  ? `Changes to version ${draft.base.version}`
                  : 'New'}
              </Badge>
            </div>
          ),
          Department: draft =>
            formatText(findDepartment(workspace, draft.departmentId)?.name),
          Owner: draft => (isOwn(draft) ? 'You' : draft.ownerName),
          Saved: draft => formatInstant(draft.updatedAt, workspace.tenant),
        }}
        renderActions={draft =>
          isOwn(draft) && (
            <IconButton
              icon="trash-outline"
              label={`Delete ${getDraftName(draft)}`}
              onClick={() => setDraftToDelete(draft)}
            />
          )
        }
      />
      {draftToDelete && (
        <Dialog
          title="Delete this draft?"
          submitLabel="Delete draft"
          onSubmit={() => deleteDraft(draftToDelete.id).then(onDeleted)}
          onClose={() => setDraftToDelete(null)}
        >
          <p>
            The draft of “{getDraftName(draftToDelete)}” cannot be brought back.
            Published versions are not affected.
          </p>
        </Dialog>
      )}
    </>
  );
}
