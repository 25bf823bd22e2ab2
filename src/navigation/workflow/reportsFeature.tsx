import { ExportScreen } from '../../screens/workflow/reports/exports/ExportScreen';
import { ExportsScreen } from '../../screens/workflow/reports/exports/ExportsScreen';
import { ReportApplicationsScreen } from '../../screens/workflow/reports/pendency/ReportApplicationsScreen';
import { ServiceReportScreen } from '../../screens/workflow/reports/serviceReports/ServiceReportScreen';
import type { Feature } from '../feature';
import { RootStack } from '../stack';

export const reportsFeature: Feature = {
  screens: (
    <>
      <RootStack.Screen
        name="ReportApplications"
        component={ReportApplicationsScreen}
      />
      <RootStack.Screen name="ServiceReport" component={ServiceReportScreen} />
      <RootStack.Screen name="Exports" component={ExportsScreen} />
      <RootStack.Screen name="Export" component={ExportScreen} />
    </>
  ),
};
