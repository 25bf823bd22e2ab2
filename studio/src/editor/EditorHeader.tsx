import { useStore } from 'zustand';
import { Link } from 'wouter';
import { downloadDefinition } from '../catalogue/definitionFiles';
import { Button, IconButton } from '../components/Button';
import { describeError } from '../components/describeError';
import { formatCount, formatText } from '../components/format';
import { PageTitle } from '../components/Page';
import { Badge, Notice } from '../components/states';
import { useProblems } from '../forms/problems';
import { useEditor } from './editorContext';
import { TAB_TITLES, findTabId, getDraftLink, type TabId } from './locations';

const SAVE_BADGES = {
  saved: { tone: 'success', icon: 'cloud-done-outline', children: 'Saved' },
  saving: {
    tone: 'neutral',
    icon: 'cloud-upload-outline',
    children: 'Saving…',
  },
  failed: {
    tone: 'error',
    icon: 'cloud-offline-outline',
    children: 'Not saved',
  },
  conflict: {
    tone: 'error',
    icon: 'git-compare-outline',
    children: 'Not saved',
  },
} as const;
const SAVE_ERRORS = {
  'permission-denied':
    'This draft was published or deleted elsewhere, or your role changed. Export it to keep your changes.',
};

function SaveNotice({ onReload }: { onReload(): void }) {
  const { saveStatus, saveError, save, overwrite } = useStore(
    useEditor().store,
  );
  if (saveStatus === 'conflict') {
    return (
      <Notice
        tone="error"
        actions={
          <>
            <Button onClick={onReload}>Load the other changes</Button>
            <Button onClick={overwrite}>Keep my changes</Button>
          </>
        }
      >
        This draft was changed in another tab or on another computer. Choose
        which changes to keep.
      </Notice>
    );
  }
  return saveError ? (
    <Notice
      tone="error"
      actions={
        <Button isBusy={saveStatus === 'saving'} onClick={save}>
          Save again
        </Button>
      }
    >
      Your latest changes are only in this tab.{' '}
      {describeError(saveError, SAVE_ERRORS)}
    </Notice>
  ) : null;
}

export function EditorHeader({
  tabId,
  onReload,
}: {
  tabId: TabId;
  onReload(): void;
}) {
  const { draft, store } = useEditor();
  const { definition, saveStatus, undoStack, undo } = useStore(store);
  const problems = useProblems([]);
  return (
    <div className="editor-header">
      <div className="row">
        <div className="grow row">
          <PageTitle>
            {formatText(definition.service.name) || 'Untitled service'}
          </PageTitle>
          <span role="status">
            <Badge {...SAVE_BADGES[saveStatus]} />
          </span>
        </div>
        <IconButton
          icon="arrow-undo-outline"
          label="Undo"
          aria-disabled={undoStack.length === 0}
          onClick={undo}
        />
        <Button
          icon="download-outline"
          onClick={() => downloadDefinition(definition)}
        >
          Export
        </Button>
        {tabId !== 'publish' && (
          <Link
            className="button primary"
            href={getDraftLink(draft.id, 'publish')}
          >
            Review and publish
          </Link>
        )}
      </div>
      <SaveNotice onReload={onReload} />
      <nav className="tabs" aria-label="Parts of the service">
        {Object.entries(TAB_TITLES).map(([id, title]) => {
          const problemCount = problems.filter(
            ({ path }) => findTabId(path) === id,
          ).length;
          return (
            <Link
              key={id}
              href={getDraftLink(draft.id, id as TabId)}
              aria-current={id === tabId ? 'page' : undefined}
            >
              {title}
              {problemCount > 0 && (
                <span
                  className="count tone-error"
                  role="img"
                  aria-label={formatCount(problemCount, 'problem')}
                >
                  {problemCount}
                </span>
              )}
            </Link>
          );
        })}
      </nav>
    </div>
  );
}
