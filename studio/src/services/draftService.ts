import {
  ArziError,
  FORMAT_VERSION,
  listOrderedSteps,
  type ServiceDefinition,
  type Staff,
} from '@arzi/domain';
import {
  createDefinitionDraftsQuery,
  definitionDraftSchema,
  type DefinitionDraft,
} from '@arzi/domain/src/studio';
import type { Database } from './catalogueService';

const getDraftPath = (draftId: string) => `definitionDrafts/${draftId}`;

function serializeDefinition(definition: ServiceDefinition) {
  return {
    departmentId: definition.service.departmentId,
    name: definition.service.name,
    definitionJson: JSON.stringify(definition),
    updatedAt: new Date().toISOString(),
  };
}

export function parseDraftDefinition(
  draft: DefinitionDraft,
): ServiceDefinition {
  return JSON.parse(draft.definitionJson);
}

export function createDraftService(database: Database) {
  async function createDraft(
    owner: Staff,
    definition: ServiceDefinition,
    base: DefinitionDraft['base'],
  ): Promise<string> {
    // The editor lists steps by index, and an imported file may list them in any order.
    const content = {
      ...definition.content,
      steps: listOrderedSteps(definition.content),
    };
    const draft: DefinitionDraft = {
      formatVersion: FORMAT_VERSION,
      id: crypto.randomUUID(),
      ownerUid: owner.uid,
      ownerName: owner.name,
      base,
      revision: 0,
      ...serializeDefinition({ ...definition, content }),
    };
    await database.mergeDocument(getDraftPath(draft.id), draft);
    return draft.id;
  }

  /** Resolves to the new revision. An `expectedRevision` of null overwrites any revision. */
  async function saveDraft(
    draftId: string,
    definition: ServiceDefinition,
    expectedRevision: number | null,
  ): Promise<number> {
    const changes = serializeDefinition(definition);
    let revision = 0;
    await database.transactDocument(
      getDraftPath(draftId),
      definitionDraftSchema,
      current => {
        if (current === null) {
          throw new ArziError('not-found', `draftId ${draftId} does not exist`);
        }
        const isStale =
          expectedRevision !== null && expectedRevision !== current.revision;
        // Equal content means that an earlier attempt committed and its response was lost.
        if (isStale && current.definitionJson !== changes.definitionJson) {
          throw new ArziError(
            'revision-conflict',
            `expectedRevision ${expectedRevision} does not match draft revision ${current.revision}`,
          );
        }
        revision = current.revision + 1;
        return { ...current, ...changes, revision };
      },
    );
    return revision;
  }

  return {
    createDraft,
    saveDraft,
    readDraft: (draftId: string) =>
      database.getDocument(getDraftPath(draftId), definitionDraftSchema),
    listDrafts: (departmentIds: string[]) =>
      database.getDocuments(
        createDefinitionDraftsQuery(departmentIds),
        definitionDraftSchema,
      ),
    deleteDraft: (draftId: string) =>
      database.transactDocument(
        getDraftPath(draftId),
        definitionDraftSchema,
        () => null,
      ),
  };
}
