import type { ServiceDefinition, VersionContent } from '@arzi/domain';
import type { DefinitionDraft } from '@arzi/domain/src/studio';
import { createContext } from 'react';
import { useRequiredContext } from '../app/contexts';
import type { Binding } from '../forms/binding';
import type { EditorStore } from './createEditorStore';

interface Editor {
  /** As it was when the editor opened. */
  draft: DefinitionDraft;
  store: EditorStore;
  definition: Binding<ServiceDefinition>;
  content: Binding<VersionContent>;
}

export const EditorContext = createContext<Editor | null>(null);
export const useEditor = () => useRequiredContext(EditorContext);
