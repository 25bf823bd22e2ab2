import {
  applicationSchema,
  officialDataSchema,
  type Application,
  type FormValues,
  type PageCursor,
  type QuerySpec,
} from '@arzi/domain';
import type { Context } from '../core/context';
import { buildQuery, parseSnapshot } from '../core/records';
import { canReadInternalData } from './access';

export const APPLICATION_PAGE_SIZE = 500;

export interface ApplicationRecord {
  application: Application;
  officialValues: FormValues | null;
  /** Continues after this application. */
  cursor: PageCursor;
}

export interface PageRequest {
  /** Its last `orderBy` field is `__name__`. */
  query: QuerySpec;
  readerUid: string;
  cursor: PageCursor | null | undefined;
  pageSize: number;
}

export async function readApplicationPage(
  context: Context,
  { query, readerUid, cursor, pageSize }: PageRequest,
): Promise<ApplicationRecord[]> {
  const { firestore } = context;
  const firstPage = buildQuery(context, query).limit(pageSize);
  const { docs } = await (
    cursor ? firstPage.startAfter(...cursor) : firstPage
  ).get();
  if (docs.length === 0) {
    return [];
  }
  const officialData = await firestore.getAll(
    ...docs.map(({ id }) => firestore.doc(`officialData/${id}`)),
  );
  const officialValuesById = new Map(
    officialData.map(snapshot => [
      snapshot.id,
      parseSnapshot(snapshot, officialDataSchema)?.values,
    ]),
  );
  return docs.map(snapshot => {
    const application = applicationSchema.parse(snapshot.data());
    return {
      application,
      officialValues: canReadInternalData(readerUid, application)
        ? (officialValuesById.get(snapshot.id) ?? null)
        : null,
      cursor: (query.orderBy ?? []).map(([field]) =>
        field === '__name__' ? snapshot.id : String(snapshot.get(field)),
      ),
    };
  });
}
