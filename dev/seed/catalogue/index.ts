import {
  departmentSchema,
  endpointSchema,
  officeSchema,
  serviceDefinitionSchema,
  tenantSchema,
} from '@arzi/domain';
import { z } from 'zod';
import monument from './in/monument.json';
import centralBody from './in/tenant.json';
import birth from './mh/birth.json';
import caste from './mh/caste.json';
import death from './mh/death.json';
import domicileV1 from './mh/domicile.v1.json';
import domicileV2 from './mh/domicile.v2.json';
import fire from './mh/fire.json';
import income from './mh/income.json';
import park from './mh/park.json';
import senior from './mh/senior.json';
import shop from './mh/shop.json';
import maharashtra from './mh/tenant.json';
import water from './mh/water.json';
import graduate from './tn/graduate.json';
import nativity from './tn/nativity.json';
import tamilNadu from './tn/tenant.json';
import trade from './tn/trade.json';

const sampleTenantSchema = z.object({
  tenant: tenantSchema.omit({ baseUrl: true }),
  departments: z.array(departmentSchema),
  offices: z.array(officeSchema),
  endpoints: z.array(endpointSchema),
  /** In publishing order. */
  definitions: z.array(serviceDefinitionSchema),
});
export type SampleTenant = z.infer<typeof sampleTenantSchema>;

/** Fees, days and approval chains are samples, not legal facts. The labels are machine-translated. */
export const SAMPLE_TENANTS: SampleTenant[] = z
  .array(sampleTenantSchema)
  .parse([
    {
      ...maharashtra,
      definitions: [
        birth,
        death,
        income,
        domicileV1,
        domicileV2,
        caste,
        senior,
        shop,
        fire,
        water,
        park,
      ],
    },
    { ...tamilNadu, definitions: [nativity, graduate, trade] },
    { ...centralBody, definitions: [monument] },
  ]);
