import { AlertsScreen } from '../../shared/alerts/AlertsScreen';

export function DeskAlertsScreen() {
  return <AlertsScreen audience="workflow" />;
}
