import { useTemporaryCopyCleanUp } from '../../hooks/useLocalCopy';
import { FileViewerScreen } from '../../screens/shared/documents/FileViewerScreen';
import { ScanScreen } from '../../screens/shared/scan/ScanScreen';
import { DeskDocumentScreen } from '../../screens/workflow/documents/DeskDocumentScreen';
import { DeskScanResultScreen } from '../../screens/workflow/documents/DeskScanResultScreen';
import type { Feature } from '../feature';
import { RootStack } from '../stack';

function TemporaryCopyCleanUp() {
  useTemporaryCopyCleanUp();
  return null;
}

export const documentsFeature: Feature = {
  screens: (
    <>
      <RootStack.Screen name="Document" component={DeskDocumentScreen} />
      <RootStack.Screen name="FileViewer" component={FileViewerScreen} />
    </>
  ),
  publicScreens: (
    <>
      <RootStack.Screen name="Scan" component={ScanScreen} />
      <RootStack.Screen name="ScanResult" component={DeskScanResultScreen} />
    </>
  ),
  Background: TemporaryCopyCleanUp,
};
