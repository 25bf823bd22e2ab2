import { canRevokeDocument } from '@arzi/domain';
import { useSession } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/stack';
import { DocumentView } from '../../shared/documents/DocumentView';
import { OfficeHandover } from './OfficeHandover';
import { RevokeButton } from './RevokeButton';

export function DeskDocumentScreen({ route }: ScreenProps<'Document'>) {
  const { staff } = useSession();
  return (
    <DocumentView
      documentId={route.params.documentId}
      audience="staff"
      renderExtras={document => (
        <>
          <OfficeHandover document={document} />
          {staff &&
            !document.revocation &&
            canRevokeDocument(staff, document) && (
              <RevokeButton documentId={document.id} />
            )}
        </>
      )}
    />
  );
}
