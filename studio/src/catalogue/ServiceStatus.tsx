import type { Service } from '@arzi/domain';
import { Badge } from '../components/states';

export function ServiceStatus({ service }: { service: Service }) {
  return service.active ? (
    <Badge tone="success" icon="checkmark-circle">
      Live
    </Badge>
  ) : (
    <Badge tone="neutral" icon="pause-circle">
      Deactivated
    </Badge>
  );
}
