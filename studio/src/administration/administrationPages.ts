import { FailedJobsPage } from './FailedJobsPage';
import { GatewaysPage } from './GatewaysPage';
import { GovernmentPage } from './GovernmentPage';
import { DepartmentsPage, EndpointsPage, OfficesPage } from './memberPages';
import { RolesPage } from './RolesPage';
import { StaffPage } from './StaffPage';

export const ADMINISTRATION_PAGES = [
  {
    path: '/government',
    title: 'Government',
    icon: 'flag-outline',
    component: GovernmentPage,
  },
  {
    path: '/departments',
    title: 'Departments',
    icon: 'business-outline',
    component: DepartmentsPage,
  },
  {
    path: '/offices',
    title: 'Offices',
    icon: 'location-outline',
    component: OfficesPage,
  },
  {
    path: '/roles',
    title: 'Roles',
    icon: 'ribbon-outline',
    component: RolesPage,
  },
  {
    path: '/staff',
    title: 'Staff',
    icon: 'people-outline',
    component: StaffPage,
  },
  {
    path: '/gateways',
    title: 'Payment gateways',
    icon: 'card-outline',
    component: GatewaysPage,
  },
  {
    path: '/endpoints',
    title: 'Web services',
    icon: 'git-network-outline',
    component: EndpointsPage,
  },
  {
    path: '/jobs',
    title: 'Failed jobs',
    icon: 'warning-outline',
    component: FailedJobsPage,
  },
] as const;
