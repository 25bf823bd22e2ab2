import type { Gateway, Payment } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import {
  Notice,
  SectionTitle,
  SelectableCard,
  TintedIcon,
  type IconName,
} from '../../../components';
import { useFormat } from '../../../i18n';
import type { Tint } from '../../../theme';

export interface PaymentMethod extends Pick<Gateway, 'id'> {
  kind: Payment['gatewayKind'];
  name?: Gateway['name'];
  description?: string;
}

const ICONS: Record<PaymentMethod['kind'], { icon: IconName; tint: Tint }> = {
  wallet: { icon: 'wallet-outline', tint: 'amber' },
  card: { icon: 'phone-portrait-outline', tint: 'blue' },
  netBanking: { icon: 'card-outline', tint: 'purple' },
  treasury: { icon: 'business-outline', tint: 'green' },
};

interface Props {
  methods: PaymentMethod[];
  selectedId: string | undefined;
  onSelect(id: string): void;
}

export function MethodChoice({ methods, selectedId, onSelect }: Props) {
  const { t } = useTranslation('payments');
  const format = useFormat();
  return (
    <>
      <SectionTitle title={t('payWith')} />
      {methods.length === 0 && (
        <Notice tone="attention" message={t('noMethods')} />
      )}
      {methods.map(({ id, kind, name, description }) => (
        <SelectableCard
          key={id}
          leading={<TintedIcon {...ICONS[kind]} />}
          title={format.localize(name) || t(`methods.${kind}.name`)}
          subtitle={description ?? t(`methods.${kind}.description`)}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </>
  );
}
