import {
  ArziError,
  getServiceVersionPath,
  serviceVersionSchema,
  type ServiceVersion,
} from '@arzi/domain';
import { LRUCache } from 'lru-cache';
import type { Server } from '../core/context';

// Compiled rules are cached by object, so an unchanged document must give the same object.
const parsedVersions = new LRUCache<string, ServiceVersion>({ max: 200 });

export async function readServiceVersion(
  { firestore }: Pick<Server, 'firestore'>,
  serviceId: string,
  version: number,
): Promise<ServiceVersion> {
  const path = getServiceVersionPath(serviceId, version);
  const snapshot = await firestore.doc(path).get();
  if (!snapshot.exists) {
    throw new ArziError('not-found', `Document ${path} does not exist`);
  }
  const cacheKey = `${path} ${snapshot.updateTime?.valueOf()}`;
  const serviceVersion =
    parsedVersions.get(cacheKey) ?? serviceVersionSchema.parse(snapshot.data());
  parsedVersions.set(cacheKey, serviceVersion);
  return serviceVersion;
}
