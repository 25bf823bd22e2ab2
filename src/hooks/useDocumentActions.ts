import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components';
import { useAction } from './useAction';
import { useDevice } from './useAppCore';
import { useErrorMessage } from './useErrorMessage';
import { useLocalCopy } from './useLocalCopy';

type DocumentAction = 'share' | 'print' | 'download';

const contentType = 'application/pdf';

/** Shares, prints or saves a document's PDF. `documentId` is undefined until it is issued. */
export function useDocumentActions(
  documentId: string | undefined,
  applicationNumber: string,
) {
  const { t } = useTranslation('documents');
  const { sharing } = useDevice();
  const getLocalCopy = useLocalCopy();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const [pendingAction, setPendingAction] = useState<DocumentAction | null>(
    null,
  );

  async function exportPdf(action: DocumentAction, id: string) {
    const file = {
      name: await getLocalCopy({ id, contentType }),
      displayName: `${applicationNumber}.pdf`,
      mimeType: contentType,
    };
    if (action === 'share') {
      await sharing.shareFile(file);
    } else if (action === 'print') {
      await sharing.printFile(file);
    } else if ((await sharing.saveFile(file)) === 'completed') {
      showToast(t('downloaded'));
    }
  }

  const { run } = useAction(async (action: DocumentAction) => {
    if (documentId === undefined) {
      showToast(t('notReady'), 'info');
      return;
    }
    setPendingAction(action);
    try {
      await exportPdf(action, documentId);
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
      throw error;
    } finally {
      setPendingAction(null);
    }
  });

  return {
    share: () => run('share'),
    print: () => run('print'),
    download: () => run('download'),
    pendingAction,
  };
}
