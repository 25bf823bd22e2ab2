import { getErrorCode, type ServiceDefinition } from '@arzi/domain';
import { debounce } from 'es-toolkit';
import { createStore } from 'zustand';
import type { Update } from '../forms/binding';

const SAVE_DELAY_MS = 700;
const MAX_UNDO_COUNT = 100;

type SaveStatus = 'saved' | 'saving' | 'failed' | 'conflict';

interface EditorState {
  definition: ServiceDefinition;
  undoStack: ServiceDefinition[];
  saveStatus: SaveStatus;
  saveError: unknown;
  update: Update<ServiceDefinition>;
  undo(): void;
  /** Saves now. It never rejects; the outcome is in `saveStatus`. */
  save(): Promise<void>;
  /** Resolves a conflict in favour of this tab. */
  overwrite(): Promise<void>;
}

/** Resolves to the new revision. */
type SaveDefinition = (
  definition: ServiceDefinition,
  expectedRevision: number | null,
) => Promise<number>;

export function createEditorStore(
  initialDefinition: ServiceDefinition,
  initialRevision: number,
  saveDefinition: SaveDefinition,
) {
  let expectedRevision: number | null = initialRevision;
  let lastEditedPath: string | undefined;
  let lastSave = Promise.resolve();

  return createStore<EditorState>((set, get) => {
    async function saveLatest() {
      const { definition, saveStatus } = get();
      if (saveStatus === 'saved' || saveStatus === 'conflict') {
        return;
      }
      set({ saveStatus: 'saving' });
      try {
        expectedRevision = await saveDefinition(definition, expectedRevision);
        set({
          saveStatus: get().definition === definition ? 'saved' : 'saving',
          saveError: null,
        });
      } catch (error) {
        set({
          saveStatus:
            getErrorCode(error) === 'revision-conflict' ? 'conflict' : 'failed',
          saveError: error,
        });
      }
    }

    /** Saves run one after another, because each needs the previous one's revision. */
    function save() {
      lastSave = lastSave.then(saveLatest);
      return lastSave;
    }
    const saveLater = debounce(save, SAVE_DELAY_MS);

    function commitChange(
      definition: ServiceDefinition,
      undoStack: ServiceDefinition[],
    ) {
      set({
        definition,
        undoStack,
        saveStatus: get().saveStatus === 'conflict' ? 'conflict' : 'saving',
      });
      saveLater();
    }

    return {
      definition: initialDefinition,
      undoStack: [],
      saveStatus: 'saved',
      saveError: null,
      save,
      update(change, editedPath) {
        const { definition, undoStack } = get();
        const isSameInput =
          editedPath !== undefined && editedPath.join() === lastEditedPath;
        lastEditedPath = editedPath?.join();
        commitChange(
          change(definition),
          isSameInput
            ? undoStack
            : [...undoStack, definition].slice(-MAX_UNDO_COUNT),
        );
      },
      undo() {
        const { undoStack } = get();
        const previousDefinition = undoStack.at(-1);
        if (previousDefinition) {
          lastEditedPath = undefined;
          commitChange(previousDefinition, undoStack.slice(0, -1));
        }
      },
      overwrite() {
        expectedRevision = null;
        set({ saveStatus: 'saving' });
        return save();
      },
    };
  });
}

export type EditorStore = ReturnType<typeof createEditorStore>;
