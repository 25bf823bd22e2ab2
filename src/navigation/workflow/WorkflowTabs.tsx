import { useTranslation } from 'react-i18next';
import { WorkflowProfileScreen } from '../../screens/workflow/profile/WorkflowProfileScreen';
import { Tab, TAB_NAVIGATOR_PROPS } from '../tabs';

export function WorkflowTabs() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator {...TAB_NAVIGATOR_PROPS}>
      <Tab.Screen
        name="Profile"
        component={WorkflowProfileScreen}
        options={{ title: t('tabs.profile') }}
      />
    </Tab.Navigator>
  );
}
