import type { FormValues } from '@arzi/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useOutboxItems } from '../../../../hooks';
import { useDraftStore } from '../../../../hooks/useDrafts';
import { isBackAction } from '../../../../navigation/isBackAction';
import type { ScreenProps } from '../../../../navigation/stack';
import { DraftLoader, type LoadedDraft } from '../DraftLoader';
import { resetToResult } from '../review/resetToResult';
import { FormPages } from './FormPages';

type Props = ScreenProps<'ApplicationForm'>;

/** Starts the form again when the draft's values change elsewhere, such as on another phone. */
function DraftEditor(props: LoadedDraft & Props) {
  const { id, values } = props.draft;
  const { updateDraft } = useDraftStore();
  const [formValues] = useState(() => new WeakSet<FormValues>());
  const [source, setSource] = useState({ values, formKey: 0 });
  if (values !== source.values) {
    const formKey = source.formKey + (formValues.has(values) ? 0 : 1);
    setSource({ values, formKey });
  }

  function saveValues(nextValues: FormValues) {
    formValues.add(nextValues);
    updateDraft(id, { values: nextValues, signature: null });
  }

  return <FormPages key={source.formKey} {...props} onChange={saveValues} />;
}

export function ApplicationFormScreen(props: Props) {
  const { navigation, route } = props;
  const { draftId } = route.params;
  const { store, discardDraft } = useDraftStore();

  // An edit made while the submit is pending would never reach the server.
  const isPending = useOutboxItems(draftId)[0]?.status === 'pending';
  useFocusEffect(
    useCallback(() => {
      if (isPending) {
        resetToResult(navigation, 'SubmitQueued', { draftId });
      }
    }, [isPending, navigation, draftId]),
  );

  // Somebody who only looked at the form is left with no draft.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        const draft = store.getState().recordsById[draftId]?.draft;
        const isLeaving = !route.params.pageIndex && isBackAction(data.action);
        if (isLeaving && draft?.isEdited === false) {
          void discardDraft(draftId);
        }
      }),
    [navigation, store, discardDraft, draftId, route.params.pageIndex],
  );

  return (
    <DraftLoader draftId={draftId}>
      {loadedDraft => <DraftEditor {...props} {...loadedDraft} />}
    </DraftLoader>
  );
}
