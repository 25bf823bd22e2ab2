import type { FileRef } from '@arzi/domain';

export type DocumentParams = {
  Document: { documentId: string };
  FileViewer: { file: FileRef };
  MyDocuments: undefined;
  Scan: undefined;
  ScanResult: { content: string };
};
