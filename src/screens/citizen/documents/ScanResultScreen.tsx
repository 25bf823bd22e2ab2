import { useScanResult } from '../../../hooks/useScanResult';
import type { ScreenProps } from '../../../navigation/stack';
import { ScanResultView } from '../../shared/scan/ScanResultView';

export function ScanResultScreen({ route }: ScreenProps<'ScanResult'>) {
  return <ScanResultView check={useScanResult(route.params.content)} />;
}
