import { useTranslation } from 'react-i18next';
import { useUnreadBadge } from '../../hooks/useAlerts';
import { CitizenAlertsScreen } from '../../screens/citizen/alerts/CitizenAlertsScreen';
import { ServicesScreen } from '../../screens/citizen/catalogue/ServicesScreen';
import { CitizenProfileScreen } from '../../screens/citizen/profile/CitizenProfileScreen';
import { ApplicationsScreen } from '../../screens/citizen/tracking/ApplicationsScreen';
import { Tab, TAB_NAVIGATOR_PROPS } from '../tabs';

export function CitizenTabs() {
  const { t } = useTranslation();
  const unreadBadge = useUnreadBadge('citizen');
  return (
    <Tab.Navigator {...TAB_NAVIGATOR_PROPS}>
      <Tab.Screen
        name="Services"
        component={ServicesScreen}
        options={{ title: t('tabs.services') }}
      />
      <Tab.Screen
        name="Applications"
        component={ApplicationsScreen}
        options={{ title: t('tabs.applications') }}
      />
      <Tab.Screen
        name="Alerts"
        component={CitizenAlertsScreen}
        options={{ title: t('tabs.alerts'), tabBarBadge: unreadBadge }}
      />
      <Tab.Screen
        name="Profile"
        component={CitizenProfileScreen}
        options={{ title: t('tabs.profile') }}
      />
    </Tab.Navigator>
  );
}
