import type { Feature } from '../core/feature';
import { setStaffRoles } from './setStaffRoles';

export const staffFeature: Feature = { callables: [setStaffRoles] };
