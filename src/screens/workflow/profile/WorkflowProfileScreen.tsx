import { getQueueKey, SYSTEM_ROLES, type Grant } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Badge, ListCard, Row, SectionTitle } from '../../../components';
import { useCatalogue, useSession } from '../../../hooks';
import { useFormat } from '../../../i18n';
import { ProfileLayout } from '../../shared/profile/ProfileLayout';

function GrantCard({ grant }: { grant: Grant }) {
  const { t } = useTranslation('account');
  const format = useFormat();
  const { tenant, departmentsById, officesById } = useCatalogue();
  const department = departmentsById.get(grant.departmentId ?? '');
  const office = officesById.get(grant.officeId ?? '');
  const systemRole = Object.values(SYSTEM_ROLES).find(
    role => role === grant.role,
  );

  return (
    <ListCard
      title={
        format.localize(tenant?.roleNames[grant.role]) ||
        t(`roles.${systemRole ?? 'official'}`)
      }
      subtitle={format.localize(department?.name)}
      caption={format.localize(office?.name)}
      icon={department?.icon ?? 'business'}
      tint={department?.tint}
    />
  );
}

export function WorkflowProfileScreen() {
  const { t } = useTranslation('account');
  const format = useFormat();
  const { staff } = useSession();
  const { tenant } = useCatalogue();

  return (
    <ProfileLayout
      name={staff?.name ?? ''}
      badge={
        tenant && (
          <Row>
            <Badge
              tone="accent"
              label={format.localize(tenant.authorityName)}
            />
          </Row>
        )
      }
    >
      <SectionTitle title={t('profile.roles')} />
      {staff?.grants.map(grant => (
        <GrantCard key={getQueueKey(staff.tenantId, grant)} grant={grant} />
      ))}
    </ProfileLayout>
  );
}
