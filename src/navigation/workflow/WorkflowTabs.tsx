import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks';
import { useUnreadBadge } from '../../hooks/useAlerts';
import { DeskAlertsScreen } from '../../screens/workflow/alerts/DeskAlertsScreen';
import { WorkflowProfileScreen } from '../../screens/workflow/profile/WorkflowProfileScreen';
import { ReportsScreen } from '../../screens/workflow/reports/ReportsScreen';
import { TaskQueueScreen } from '../../screens/workflow/tasks/TaskQueueScreen';
import { Tab, TAB_NAVIGATOR_PROPS } from '../tabs';

export function WorkflowTabs() {
  const { t } = useTranslation();
  const unreadBadge = useUnreadBadge('workflow');
  const { isAdministrator } = useSession();
  return (
    <Tab.Navigator {...TAB_NAVIGATOR_PROPS}>
      <Tab.Screen
        name="Tasks"
        component={TaskQueueScreen}
        options={{ title: t('tabs.tasks') }}
      />
      {isAdministrator && (
        <Tab.Screen
          name="Reports"
          component={ReportsScreen}
          options={{ title: t('tabs.reports') }}
        />
      )}
      <Tab.Screen
        name="Alerts"
        component={DeskAlertsScreen}
        options={{ title: t('tabs.alerts'), tabBarBadge: unreadBadge }}
      />
      <Tab.Screen
        name="Profile"
        component={WorkflowProfileScreen}
        options={{ title: t('tabs.profile') }}
      />
    </Tab.Navigator>
  );
}
