import {
  MAX_TOP_UP_PAISE,
  MIN_TOP_UP_PAISE,
  convertRupeesToPaise,
  parseTopUpAmount,
  startTopUpContract,
  type Payment,
} from '@arzi/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipRow, Screen } from '../../../components';
import {
  useAppNavigation,
  useCall,
  useDevice,
  useSession,
} from '../../../hooks';
import { useFormat } from '../../../i18n';
import { ActionError } from '../../shared/signIn/ActionError';
import { FormTextField } from '../../shared/signIn/FormTextField';
import { ResourceFallback } from '../../shared/status/ResourceFallback';
import { StatusBanner } from '../../shared/status/StatusBanner';
import { MethodChoice } from '../payments/MethodChoice';
import { FailureNotice } from '../payments/PaymentNotices';
import { usePayee } from '../payments/usePayments';

const SUGGESTED_RUPEES = [500, 1000, 2000, 5000];

interface Props {
  failedPayment: Payment | undefined;
  onStarted(payment: Payment): void;
}

export function TopUpForm({ failedPayment, onStarted }: Props) {
  const { t } = useTranslation(['operator', 'payments']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const { createId } = useDevice();
  const payee = usePayee(useSession().staff?.tenantId);
  const start = useCall(startTopUpContract);
  const [chosenId, setChosenId] = useState<string>();
  const gatewayId = chosenId ?? payee.data?.gateways[0]?.id;
  const { control, handleSubmit, setValue, watch } = useForm({
    defaultValues: { amount: '' },
  });
  const amountPaise = parseTopUpAmount(watch('amount'));
  const limits = {
    min: format.money(MIN_TOP_UP_PAISE),
    max: format.money(MAX_TOP_UP_PAISE),
  };

  const submit = handleSubmit(async () => {
    if (amountPaise === null || gatewayId === undefined) {
      return;
    }
    const idempotencyKey = createId();
    const response = await start.run({
      idempotencyKey,
      amountPaise,
      gatewayId,
    });
    if (response) {
      onStarted(response.payment);
    }
  });

  return (
    <Screen
      title={t('topUp.title')}
      background="muted"
      onBack={navigation.goBack}
      banner={<StatusBanner />}
      footer={
        <Button
          icon="lock-closed"
          label={
            amountPaise === null
              ? t('topUp.submit')
              : t('payments:pay', { amount: format.money(amountPaise) })
          }
          isBusy={start.isBusy}
          isDisabled={gatewayId === undefined}
          onPress={submit}
        />
      }
    >
      {start.error ? (
        <ActionError error={start.error} />
      ) : (
        <FailureNotice payment={failedPayment} />
      )}
      <FormTextField
        control={control}
        name="amount"
        label={t('topUp.amount')}
        hint={t('topUp.hint', limits)}
        prefix="₹"
        inputMode="decimal"
        findError={text =>
          parseTopUpAmount(text) === null
            ? t('topUp.invalid', limits)
            : undefined
        }
      />
      <ChipRow>
        {SUGGESTED_RUPEES.map(rupees => (
          <Chip
            key={rupees}
            label={format.money(convertRupeesToPaise(rupees))}
            isSelected={convertRupeesToPaise(rupees) === amountPaise}
            onPress={() =>
              setValue('amount', format.number(rupees), {
                shouldValidate: true,
              })
            }
          />
        ))}
      </ChipRow>
      {payee.data ? (
        <MethodChoice
          methods={payee.data.gateways}
          selectedId={gatewayId}
          onSelect={setChosenId}
        />
      ) : (
        <ResourceFallback resource={payee} />
      )}
    </Screen>
  );
}
