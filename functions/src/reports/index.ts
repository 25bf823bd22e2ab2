import {
  getAnalyticsContract,
  getPendencyContract,
  getServiceReportPageContract,
} from '@arzi/domain';
import { defineCallable } from '../core/callable';
import type { Feature } from '../core/feature';
import { requireAdministrator, requireServiceAdministrator } from './access';
import { readAnalytics } from './readAnalytics';
import { readPendency } from './readPendency';
import { readServiceReportPage } from './readServiceReport';

/** The other services cost four count queries each, however many steps they have. */
const DETAILED_SERVICE_COUNT = 5;

export const reportsFeature: Feature = {
  callables: [
    defineCallable(getPendencyContract, async (context, { scope }) => {
      const staff = await requireAdministrator(context, scope.departmentIds);
      return readPendency(
        context,
        staff.tenantId,
        scope,
        DETAILED_SERVICE_COUNT,
      );
    }),
    defineCallable(getAnalyticsContract, async (context, request) => {
      const { departmentIds } = request.scope;
      const staff = await requireAdministrator(context, departmentIds);
      return readAnalytics(context, staff.tenantId, request);
    }),
    defineCallable(getServiceReportPageContract, async (context, request) => {
      const { service } = await requireServiceAdministrator(
        context,
        request.serviceId,
      );
      return readServiceReportPage(context, service, request);
    }),
  ],
};
