import { useTranslation } from 'react-i18next';
import { Badge, MenuGroup, MenuRow, Row } from '../../../components';
import { useAppNavigation, useSession } from '../../../hooks';
import { ProfileLayout } from '../../shared/profile/ProfileLayout';
import { InstanceRow } from '../instance/InstanceRow';
import { IdentityRow } from './IdentityRow';

export function CitizenProfileScreen() {
  const { t } = useTranslation('account');
  const { navigate } = useAppNavigation();
  const { profile, staff, isOperator } = useSession();

  return (
    <ProfileLayout
      name={profile?.name ?? ''}
      badge={
        profile?.identityVerified && (
          <Row>
            <Badge
              tone="success"
              icon="shield-checkmark"
              label={t('profile.identityVerified')}
            />
          </Row>
        )
      }
      settingsRow={<InstanceRow />}
      accountRow={
        !staff && (
          <MenuRow
            icon="trash-outline"
            label={t('delete.title')}
            isDestructive
            onPress={() => navigate('DeleteAccount')}
          />
        )
      }
    >
      {isOperator && (
        <MenuGroup>
          <MenuRow
            icon="storefront-outline"
            label={t('profile.operator')}
            onPress={() => navigate('OperatorHome')}
          />
        </MenuGroup>
      )}
      <MenuGroup title={t('profile.you')}>
        <MenuRow
          icon="person-outline"
          label={t('details.title')}
          onPress={() => navigate('EditProfile')}
        />
        <IdentityRow />
        <MenuRow
          icon="folder-open-outline"
          label={t('profile.documents')}
          onPress={() => navigate('MyDocuments')}
        />
        <MenuRow
          icon="people-outline"
          label={t('profile.beneficiaries')}
          onPress={() => navigate('Beneficiaries')}
        />
        <MenuRow
          icon="notifications-outline"
          label={t('profile.subscriptions')}
          onPress={() => navigate('Subscriptions')}
        />
        <MenuRow
          icon="receipt-outline"
          label={t('profile.claim')}
          onPress={() => navigate('ClaimApplication')}
        />
      </MenuGroup>
    </ProfileLayout>
  );
}
