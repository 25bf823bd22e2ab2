import type { ServiceDefinition } from '@arzi/domain';
import type { DefinitionDraft } from '@arzi/domain/src/studio';
import { useLocation } from 'wouter';
import { useServices, useWorkspace } from '../app/contexts';
import { getDraftLink } from '../editor/locations';

/** Returns a function that stores a new draft and opens it. */
export function useDraftCreation() {
  const { drafts } = useServices();
  const { staff } = useWorkspace();
  const [, navigate] = useLocation();
  return async (
    definition: ServiceDefinition,
    base: DefinitionDraft['base'] = null,
  ) =>
    navigate(getDraftLink(await drafts.createDraft(staff, definition, base)));
}
