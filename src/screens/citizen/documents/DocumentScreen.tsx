import type { ScreenProps } from '../../../navigation/stack';
import { DocumentView } from '../../shared/documents/DocumentView';
import { FeedbackRow } from '../feedback/FeedbackRow';

export function DocumentScreen({ route }: ScreenProps<'Document'>) {
  return (
    <DocumentView
      documentId={route.params.documentId}
      audience="holder"
      renderExtras={document => (
        <FeedbackRow applicationId={document.applicationId} />
      )}
    />
  );
}
