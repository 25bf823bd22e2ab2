import { useTranslation } from 'react-i18next';
import { CitizenProfileScreen } from '../../screens/citizen/profile/CitizenProfileScreen';
import { Tab, TAB_NAVIGATOR_PROPS } from '../tabs';

export function CitizenTabs() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator {...TAB_NAVIGATOR_PROPS}>
      <Tab.Screen
        name="Profile"
        component={CitizenProfileScreen}
        options={{ title: t('tabs.profile') }}
      />
    </Tab.Navigator>
  );
}
