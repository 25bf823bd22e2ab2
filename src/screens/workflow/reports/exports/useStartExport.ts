import { startExportContract, type ExportSubject } from '@arzi/domain';
import { createId } from '../../../../device/createId';
import { useAction, useAppNavigation, useServices } from '../../../../hooks';
import { useFormat } from '../../../../i18n';

/** Starts an export, calls `onStarted`, and opens the export's progress. */
export function useStartExport(onStarted?: () => void) {
  const { callables } = useServices();
  const { language } = useFormat();
  const navigation = useAppNavigation();
  return useAction(async (subject: ExportSubject) => {
    const { exportId } = await callables.call(startExportContract, {
      idempotencyKey: createId(),
      subject,
      language,
    });
    onStarted?.();
    navigation.navigate('Export', { exportId });
  });
}
