import type { Contract, QuerySpec, RequestOf, ResponseOf } from '@arzi/domain';
import { z } from 'zod';
import type { Services } from '../services/createServices';
import { toArziError } from '../services/serviceErrors';
import { useIsOnline, useServices } from './useAppCore';
import { useResource, type Resource } from './useResource';

/** A cached one-off read, repeated on `refresh`, on reconnection and when `watchKey` changes. */
export function useFetch<T>(
  cacheKey: string | null,
  schema: z.ZodType<T>,
  load: (services: Services) => Promise<T>,
  watchKey?: string | number,
): Resource<T> {
  const services = useServices();
  const isOnline = useIsOnline();
  return useResource({
    cacheKey,
    schema,
    watchKey: `${isOnline}:${watchKey}`,
    watch(observer) {
      let isActive = true;
      load(services).then(
        data => isActive && observer.onData(data, true),
        cause => {
          const error = toArziError(cause);
          if (isActive && error.code === 'offline') {
            observer.onUnreachable();
          } else if (isActive) {
            observer.onError(error);
          }
        },
      );
      return () => {
        isActive = false;
      };
    },
  });
}

/** The cached response of a read-only callable. A null `request` suspends the hook. */
export function useContractQuery<C extends Contract>(
  contract: C,
  request: RequestOf<C> | null,
): Resource<ResponseOf<C>> {
  return useFetch(
    request === null ? null : `${contract.name}:${JSON.stringify(request)}`,
    contract.response as z.ZodType<ResponseOf<C>>,
    ({ callables }) => callables.call(contract, request as RequestOf<C>),
  );
}

/** Counts are not live, so pass a `watchKey` that changes with the list. */
export function useCount(spec: QuerySpec | null, watchKey?: string | number) {
  return useFetch(
    spec && `count:${JSON.stringify(spec)}`,
    z.number(),
    ({ database }) => database.countDocuments(spec!),
    watchKey,
  );
}
