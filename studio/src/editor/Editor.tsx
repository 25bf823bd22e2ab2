import type { DefinitionDraft } from '@arzi/domain/src/studio';
import {
  useDeferredValue,
  useEffect,
  useMemo,
  type ComponentType,
} from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../app/contexts';
import { createBinding } from '../forms/binding';
import {
  FocusPathContext,
  ProblemsContext,
  focusControl,
} from '../forms/problems';
import { PreviewPanel } from '../preview/PreviewPanel';
import type { EditorStore } from './createEditorStore';
import { EditorContext } from './editorContext';
import { EditorHeader } from './EditorHeader';
import { listProblems } from './listProblems';
import type { TabId } from './locations';
import { ApplicantsTab } from './tabs/ApplicantsTab';
import { DetailsTab } from './tabs/DetailsTab';
import { DocumentTab } from './tabs/DocumentTab';
import { FormTab } from './tabs/FormTab';
import { PublishTab } from './tabs/PublishTab';
import { ReportsTab } from './tabs/ReportsTab';
import { RulesTab } from './tabs/RulesTab';
import { StepsTab } from './tabs/StepsTab';
import { TranslationsTab } from './tabs/TranslationsTab';

const TABS: Record<TabId, ComponentType> = {
  details: DetailsTab,
  form: FormTab,
  applicants: ApplicantsTab,
  steps: StepsTab,
  rules: RulesTab,
  document: DocumentTab,
  reports: ReportsTab,
  translations: TranslationsTab,
  publish: PublishTab,
};

interface Props {
  draft: DefinitionDraft;
  store: EditorStore;
  tabId: TabId;
  /** The dotted path of the setting to open and focus. */
  problemPath: string | undefined;
  onReload(): void;
}

export function Editor({ draft, store, tabId, problemPath, onReload }: Props) {
  const workspace = useWorkspace();
  const { definition: value, update, save } = useStore(store);
  const definition = createBinding(value, update);
  // Validation trails the keystrokes, so that typing stays fast in a large definition.
  const deferredValue = useDeferredValue(value);
  const problems = useMemo(
    () => listProblems(deferredValue, workspace),
    [deferredValue, workspace],
  );

  useEffect(() => {
    scrollTo(0, 0);
    if (problemPath) {
      focusControl(problemPath.split('.'));
    }
  }, [tabId, problemPath]);

  useEffect(() => {
    addEventListener('online', save);
    return () => removeEventListener('online', save);
  }, [save]);

  const Tab = TABS[tabId];
  return (
    <EditorContext
      value={{
        draft,
        store,
        definition,
        content: definition.select('content'),
      }}
    >
      <ProblemsContext value={problems}>
        <EditorHeader tabId={tabId} onReload={onReload} />
        <div className="editor-body">
          <div className="editor-tab">
            <FocusPathContext value={problemPath?.split('.') ?? []}>
              <Tab />
            </FocusPathContext>
          </div>
          {tabId !== 'translations' && (
            <PreviewPanel
              definition={deferredValue}
              defaultView={tabId === 'document' ? 'document' : 'form'}
            />
          )}
        </div>
      </ProblemsContext>
    </EditorContext>
  );
}
