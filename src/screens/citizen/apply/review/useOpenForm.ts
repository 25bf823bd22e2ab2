import { listFormPages, type FieldError, type FormField } from '@arzi/domain';
import { hasError } from '../../../../components/form';
import { useAppNavigation } from '../../../../hooks';
import type { LoadedDraft } from '../DraftLoader';

/** Opens a page of the form, whose Continue returns to the review. */
export function useOpenForm({ draft, version }: LoadedDraft) {
  const navigation = useAppNavigation();

  function openPage(
    isTargetPage: (fields: FormField[]) => boolean,
    errorsByKey?: Record<string, FieldError>,
  ) {
    navigation.popTo('ApplicationForm', {
      draftId: draft.id,
      pageIndex: listFormPages(version).findIndex(page =>
        isTargetPage(page.fields),
      ),
      returnsToReview: true,
      errorsByKey,
    });
  }

  return {
    openField: (fieldKey: string | undefined) =>
      openPage(fields => fields.some(({ key }) => key === fieldKey)),
    openFirstError: (errorsByKey: Record<string, FieldError>) =>
      openPage(fields => hasError(errorsByKey, fields), errorsByKey),
  };
}
