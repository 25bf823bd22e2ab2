import type { z } from 'zod';
import { useServices } from './useAppCore';
import { useResource, type CacheOptions, type Resource } from './useResource';

/** `data` is null when the document does not exist. A null `path` suspends the hook. */
export function useLiveDocument<T>(
  path: string | null,
  schema: z.ZodType<T>,
  cacheOptions?: CacheOptions & { listItemId?: string },
): Resource<T | null> {
  const { database } = useServices();
  return useResource({
    ...cacheOptions,
    cacheKey: path,
    schema: schema.nullable(),
    watch: observer => database.watchDocument(path!, schema, observer),
  });
}
