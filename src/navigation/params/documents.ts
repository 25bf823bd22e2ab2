import type { FileRef } from '@arzi/domain';

export type DocumentParams = {
  Document: { documentId: string };
  FileViewer: { file: FileRef; title?: string };
  MyDocuments: undefined;
  Scan: undefined;
  ScanResult: { content: string };
};
