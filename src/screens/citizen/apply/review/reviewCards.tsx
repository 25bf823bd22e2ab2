import type { FormEvaluation, Mode } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Icon,
  KeyValueList,
  ListCard,
  SelectableCard,
  Stack,
  Text,
} from '../../../../components';
import { useFormat } from '../../../../i18n';

interface DeliveryProps {
  modes: Mode[];
  selectedMode: Mode | undefined;
  onSelect(mode: Mode): void;
}

export function DeliveryCard({ modes, selectedMode, onSelect }: DeliveryProps) {
  const { t } = useTranslation('apply');
  if (modes.every(mode => mode === 'online')) {
    return null;
  }
  return (
    <Card title={t('delivery.title')}>
      <Stack gap="sm">
        {modes.map(mode =>
          modes.length === 1 ? (
            <Text key={mode}>{t(`delivery.${mode}`)}</Text>
          ) : (
            <SelectableCard
              key={mode}
              title={t(`delivery.${mode}`)}
              isSelected={mode === selectedMode}
              onPress={() => onSelect(mode)}
            />
          ),
        )}
      </Stack>
    </Card>
  );
}

/** Itemises a fee that rules have changed. */
export function FeeCard({ evaluation }: { evaluation: FormEvaluation }) {
  const { t } = useTranslation('apply');
  const format = useFormat();
  if (evaluation.feeLines.length < 2) {
    return null;
  }
  const rows = evaluation.feeLines
    .filter(line => line.amountPaise !== 0)
    .map(({ label, amountPaise }) => ({
      label: label ? format.localize(label) || t('fee.other') : t('fee.base'),
      value: format.money(amountPaise),
    }));
  return (
    <Card title={t('fee.label')}>
      <KeyValueList rows={rows} />
    </Card>
  );
}

export function SignatureCard({ signedAt }: { signedAt: string | undefined }) {
  const { t } = useTranslation('apply');
  const format = useFormat();
  return signedAt ? (
    <ListCard
      icon="create-outline"
      tint="green"
      title={t('review.signed')}
      subtitle={`${format.relativeDay(signedAt)}, ${format.time(signedAt)}`}
      trailing={<Icon name="checkmark-circle" size={22} color="success" />}
    />
  ) : (
    <ListCard
      icon="create-outline"
      title={t('review.unsigned')}
      subtitle={t('review.unsignedHint')}
    />
  );
}
