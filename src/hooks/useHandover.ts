import { recordHandoverContract, type RequestOf } from '@arzi/domain';
import { useAction } from './useAction';
import { useAccountScope } from './useAppCore';
import { removeTemporaryCopies } from './useLocalCopy';

/** Records a handover, and removes the application's data and printed PDFs from the phone. */
export function useHandover() {
  const { services, cache, dependencies } = useAccountScope();
  return useAction(
    async (request: RequestOf<typeof recordHandoverContract>) => {
      const response = await services.callables.call(
        recordHandoverContract,
        request,
      );
      await Promise.all([
        cache.removeReferences(request.applicationId),
        removeTemporaryCopies(dependencies.device.files),
      ]).catch(error =>
        dependencies.crashReporter.record(error, { source: 'storage' }),
      );
      return response;
    },
  );
}
