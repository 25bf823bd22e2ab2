import { getErrorCode } from '@arzi/domain';
import { useId } from 'react';
import useSWRImmutable from 'swr/immutable';
import { useServices, useWorkspace } from '../app/contexts';
import { useDraftCreation } from '../catalogue/useDraftCreation';
import { Button } from '../components/Button';
import { formatText } from '../components/format';
import { NotFoundPage, Page } from '../components/Page';
import { EmptyState, ErrorNotice, Resource } from '../components/states';
import { useAction } from '../components/useAction';
import { parseDraftDefinition } from '../services/draftService';
import { createEditorStore, type EditorStore } from './createEditorStore';
import { Editor } from './Editor';
import { TAB_TITLES, type TabId } from './locations';

export type EditorParameters = {
  draftId: string;
  tabId?: string;
  problemPath?: string;
};

interface Props extends EditorParameters {
  editorStores: Map<string, EditorStore>;
}

function isTabId(tabId: string): tabId is TabId {
  return Object.hasOwn(TAB_TITLES, tabId);
}

export function EditorPage({
  editorStores,
  draftId,
  tabId = 'details',
  problemPath,
}: Props) {
  const { drafts } = useServices();
  const { staff } = useWorkspace();
  const copyDraft = useAction(useDraftCreation());

  async function openDraft() {
    const draft = await drafts.readDraft(draftId);
    if (draft === null) {
      return null;
    }
    const earlierStore = editorStores.get(draftId);
    const store =
      earlierStore && earlierStore.getState().saveStatus !== 'saved'
        ? earlierStore
        : createEditorStore(
            parseDraftDefinition(draft),
            draft.revision,
            (definition, expectedRevision) =>
              drafts.saveDraft(draftId, definition, expectedRevision),
          );
    editorStores.set(draftId, store);
    return { draft, store };
  }
  // A key for each visit, so that the editor never opens on a cached copy.
  const resource = useSWRImmutable(['draft', useId()], openDraft);

  // The rules refuse a read of a missing draft just as one of another department's.
  if (
    resource.data === null ||
    getErrorCode(resource.error) === 'permission-denied' ||
    !isTabId(tabId)
  ) {
    return <NotFoundPage />;
  }
  if (resource.data === undefined) {
    return (
      <Page title="Opening the draft">
        <Resource resource={resource}>{() => null}</Resource>
      </Page>
    );
  }

  const { draft, store } = resource.data;
  if (draft.ownerUid !== staff.uid) {
    return (
      <Page title={formatText(draft.name) || 'Untitled service'}>
        <EmptyState
          icon="people-outline"
          title={`This is ${draft.ownerName}'s draft`}
          text="Only its owner can change it. You can carry on in a copy of your own."
        >
          <Button
            variant="primary"
            isBusy={copyDraft.isPending}
            onClick={() =>
              copyDraft.run(parseDraftDefinition(draft), draft.base)
            }
          >
            Make a copy
          </Button>
        </EmptyState>
        <ErrorNotice error={copyDraft.error} />
      </Page>
    );
  }

  function reloadDraft() {
    editorStores.delete(draftId);
    return resource.mutate();
  }
  return (
    <Editor {...{ draft, store, tabId, problemPath }} onReload={reloadDraft} />
  );
}
