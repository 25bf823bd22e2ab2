import { useTemporaryCopyCleanUp } from '../../hooks/useLocalCopy';
import { useSavedDocuments } from '../../hooks/useSavedDocuments';
import { DocumentScreen } from '../../screens/citizen/documents/DocumentScreen';
import { MyDocumentsScreen } from '../../screens/citizen/documents/MyDocumentsScreen';
import { ScanResultScreen } from '../../screens/citizen/documents/ScanResultScreen';
import { FileViewerScreen } from '../../screens/shared/documents/FileViewerScreen';
import { ScanScreen } from '../../screens/shared/scan/ScanScreen';
import type { Feature } from '../feature';
import { RootStack } from '../stack';

function DocumentSync() {
  useTemporaryCopyCleanUp();
  useSavedDocuments('missing');
  return null;
}

export const documentsFeature: Feature = {
  screens: (
    <>
      <RootStack.Screen name="Document" component={DocumentScreen} />
      <RootStack.Screen name="FileViewer" component={FileViewerScreen} />
      <RootStack.Screen name="MyDocuments" component={MyDocumentsScreen} />
    </>
  ),
  publicScreens: (
    <>
      <RootStack.Screen name="Scan" component={ScanScreen} />
      <RootStack.Screen name="ScanResult" component={ScanResultScreen} />
    </>
  ),
  Background: DocumentSync,
};
