import { useDraftStore } from '../../../../hooks/useDrafts';
import { useFormat } from '../../../../i18n';
import type { ScreenProps } from '../../../../navigation/stack';
import { DraftLoader } from '../DraftLoader';
import { WalkInStep } from './WalkInStep';

export function EditWalkInScreen({
  route,
  navigation,
}: ScreenProps<'EditWalkIn'>) {
  const { localize } = useFormat();
  const { updateDraft } = useDraftStore();
  return (
    <DraftLoader draftId={route.params.draftId}>
      {({ draft, service }) => (
        <WalkInStep
          title={localize(service.name)}
          service={service}
          defaultMode={draft.mode}
          defaultWalkIn={draft.walkIn ?? undefined}
          onBack={navigation.goBack}
          onContinue={choice => {
            updateDraft(draft.id, { ...choice, signature: null });
            navigation.goBack();
          }}
        />
      )}
    </DraftLoader>
  );
}
