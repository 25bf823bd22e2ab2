import type { Contract, RequestOf, ResponseOf } from '@arzi/domain';
import { httpsCallable, type Functions } from 'firebase/functions';
import { mapErrors } from './serviceErrors';

export function createCallableService(functions: Functions) {
  function callByName(name: string, request: unknown): Promise<unknown> {
    return mapErrors(async () => {
      const result = await httpsCallable(functions, name)(request);
      return result.data;
    });
  }

  function call<C extends Contract>(contract: C, request: RequestOf<C>) {
    return mapErrors(async () => {
      const response = await callByName(contract.name, request);
      return contract.response.parse(response) as ResponseOf<C>;
    });
  }

  return { call, callByName };
}
