import { documentSchema, type IssuedDocument } from '@arzi/domain';
import { createStore } from 'zustand/vanilla';
import { defineAccountStore } from './accountScope';

const KEY_PREFIX = 'documents/';

interface DocumentState {
  /** The documents whose PDF is on the phone. Undefined until storage has been read. */
  documentsById: Record<string, IssuedDocument> | undefined;
  /** Stores the record, and downloads its PDF unless it is already here. */
  saveDocument(document: IssuedDocument): Promise<void>;
  /** Reads the current record from the server and saves it. */
  fetchDocument(documentId: string): Promise<void>;
}

export function getSavedPdfName(documentId: string): string {
  return `document-${documentId}.pdf`;
}

/** The account's issued documents. Unlike the cache, it never evicts one. */
export const getDocumentStore = defineAccountStore(scope => {
  const { storage, services, dependencies } = scope;
  const downloadsById = new Map<string, Promise<void>>();

  async function downloadPdf(documentId: string) {
    const name = getSavedPdfName(documentId);
    if (!(await dependencies.device.files.hasFile(name))) {
      await services.files.downloadFile(documentId, name);
    }
  }

  function downloadPdfOnce(documentId: string) {
    const download =
      downloadsById.get(documentId) ??
      downloadPdf(documentId).finally(() => downloadsById.delete(documentId));
    downloadsById.set(documentId, download);
    return download;
  }

  const store = createStore<DocumentState>((set, get) => ({
    documentsById: undefined,
    async saveDocument(document) {
      await Promise.all([initialLoad, downloadPdfOnce(document.id)]);
      await storage.write(KEY_PREFIX + document.id, document);
      set({
        documentsById: { ...get().documentsById, [document.id]: document },
      });
    },
    async fetchDocument(documentId) {
      const document = await services.database.getDocument(
        `documents/${documentId}`,
        documentSchema,
      );
      if (document) {
        await get().saveDocument(document);
      }
    },
  }));

  async function loadDocuments() {
    const keys = await storage.listKeys(KEY_PREFIX);
    const documents = await Promise.all(
      keys.map(key => storage.read(key, documentSchema)),
    );
    return Object.fromEntries(
      documents.flatMap(document =>
        document ? [[document.id, document]] : [],
      ),
    );
  }

  const initialLoad: Promise<void> = loadDocuments()
    .catch(error => {
      dependencies.crashReporter.record(error, { source: 'documents' });
      return {};
    })
    .then(documentsById => store.setState({ documentsById }));

  return store;
});
