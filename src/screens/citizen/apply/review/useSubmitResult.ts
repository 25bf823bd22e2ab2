import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../../../hooks';
import { useDraftStore } from '../../../../hooks/useDrafts';
import { resetToResult } from './resetToResult';

/** Opens the acknowledgement when the draft is submitted and this screen has the focus. */
export function useSubmitResult(draftId: string) {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const result = useStore(
    useDraftStore().store,
    state => state.submitResults[draftId],
  );
  useEffect(() => {
    if (isFocused && result) {
      resetToResult(navigation, 'Acknowledgement', result);
    }
  }, [isFocused, result, navigation]);
  return result;
}
