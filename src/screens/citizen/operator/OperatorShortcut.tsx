import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components';
import { useAppNavigation, useSession } from '../../../hooks';
import { useWallet } from '../../../hooks/useWallet';
import { useFormat } from '../../../i18n';

/** Leads an operator from the first screen to their walk-ins and wallet. */
export function OperatorShortcut() {
  const { t } = useTranslation('operator');
  const navigation = useAppNavigation();
  const format = useFormat();
  const { balancePaise } = useWallet();
  return (
    useSession().isOperator && (
      <ListCard
        isHighlighted
        icon="storefront-outline"
        title={t('title')}
        subtitle={
          balancePaise === undefined
            ? undefined
            : t('shortcut', { amount: format.money(balancePaise) })
        }
        onPress={() => navigation.navigate('OperatorHome')}
      />
    )
  );
}
