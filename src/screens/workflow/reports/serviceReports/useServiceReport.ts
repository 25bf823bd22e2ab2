import {
  MAX_SHOWN_ROW_COUNT,
  getServiceReportPageContract,
  mergeGroups,
  serviceReportResultSchema,
  type PageCursor,
  type ResponseOf,
  type ServiceReportRequest,
  type ServiceReportResult,
} from '@arzi/domain';
import { useEffect, useRef, useState } from 'react';
import { useFetch } from '../../../../hooks';
import { useFormat } from '../../../../i18n';

type ReportPage = ResponseOf<typeof getServiceReportPageContract>;

/** Runs the report over every page. `readCount` is its progress, and zero once it has finished. */
export function useServiceReport(request: ServiceReportRequest) {
  const { language } = useFormat();
  const [readCount, setReadCount] = useState(0);
  const activeRun = useRef<symbol | null>(null);
  useEffect(
    () => () => {
      activeRun.current = null;
    },
    [],
  );

  const resource = useFetch(
    `serviceReport:${language}:${JSON.stringify(request)}`,
    serviceReportResultSchema,
    async ({ callables }) => {
      const run = Symbol();
      activeRun.current = run;
      let result: ServiceReportResult | undefined;
      let cursor: PageCursor | null = null;
      let runReadCount = 0;
      setReadCount(0);
      do {
        const rows: ServiceReportResult['rows'] = result?.rows ?? [];
        const page: ReportPage = await callables.call(
          getServiceReportPageContract,
          {
            ...request,
            language,
            cursor,
            maxRowCount: MAX_SHOWN_ROW_COUNT - rows.length,
          },
        );
        result = {
          ...page,
          rows: [...rows, ...page.rows],
          groups: mergeGroups([...(result?.groups ?? []), ...page.groups]),
        };
        // `useFetch` discards the result of a superseded run.
        if (activeRun.current !== run) {
          break;
        }
        cursor = page.nextCursor;
        runReadCount += page.readCount;
        setReadCount(cursor ? runReadCount : 0);
      } while (cursor);
      return result;
    },
  );
  return { resource, readCount: resource.error ? 0 : readCount };
}
