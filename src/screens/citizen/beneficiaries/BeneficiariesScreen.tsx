import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  List,
  ListCard,
  Screen,
} from '../../../components';
import { useBeneficiaries } from '../../../hooks/useBeneficiaries';
import { useFormat } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';
import type { ScreenProps } from '../../../navigation/stack';
import { ResourceMarker } from '../../shared/status/ResourceMarker';
import { StatusBanner } from '../../shared/status/StatusBanner';

export function BeneficiariesScreen({
  navigation,
}: ScreenProps<'Beneficiaries'>) {
  const { t } = useTranslation(['apply', 'account']);
  const format = useFormat();
  const { beneficiaries } = useBeneficiaries();

  return (
    <Screen
      title={t('beneficiaries.title')}
      onBack={navigation.goBack}
      banner={<StatusBanner />}
      isScrollable={false}
      footer={
        <Button
          icon="add"
          label={t('beneficiaries.add')}
          onPress={() => navigation.navigate('EditBeneficiary', {})}
        />
      }
    >
      <List
        {...beneficiaries.listProps}
        header={<ResourceMarker resource={beneficiaries} />}
        getKey={beneficiary => beneficiary.id}
        renderItem={beneficiary => (
          <ListCard
            icon="person"
            tint="blue"
            title={beneficiary.name}
            subtitle={joinDetails(
              beneficiary.dob && format.calendarDate(beneficiary.dob),
              beneficiary.gender && t(`account:gender.${beneficiary.gender}`),
            )}
            onPress={() =>
              navigation.navigate('EditBeneficiary', { beneficiary })
            }
          />
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('beneficiaries.emptyTitle')}
            message={t('beneficiaries.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
