import type { ScreenProps } from '../../../navigation/stack';
import { DocumentView } from '../../shared/documents/DocumentView';

export function DocumentScreen({ route }: ScreenProps<'Document'>) {
  return (
    <DocumentView
      documentId={route.params.documentId}
      audience="holder"
      renderExtras={() => null}
    />
  );
}
