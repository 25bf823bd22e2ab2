import { ArziError, slugSchema, type Gateway } from '@arzi/domain';
import { z } from 'zod';
import { useWorkspace } from '../app/contexts';
import { formatText } from '../components/format';
import { Select, listOptions } from '../forms/choiceInputs';
import { TextInput } from '../forms/textInputs';
import { RecordsPage } from './RecordsPage';
import { TranslatedInputs, requiredTextSchema } from './TranslatedInputs';
import { useTenantSettings } from './useTenantSettings';

const KIND_LABELS: Record<Gateway['kind'], string> = {
  card: 'UPI or card',
  netBanking: 'Net banking',
  treasury: 'Treasury challan',
};
const gatewayFormSchema = z.object({
  name: requiredTextSchema,
  id: slugSchema,
});

export function GatewaysPage() {
  const { gateways } = useWorkspace().tenant;
  const saveSettings = useTenantSettings();

  async function saveGateway(gateway: Gateway, isNew: boolean) {
    const index = gateways.findIndex(({ id }) => id === gateway.id);
    if (isNew && index >= 0) {
      throw new ArziError(
        'already-exists',
        `gateway id ${gateway.id} is in use`,
      );
    }
    await saveSettings({
      gateways: isNew ? [...gateways, gateway] : gateways.with(index, gateway),
    });
  }

  return (
    <RecordsPage<Gateway>
      title="Payment gateways"
      description="The ways to pay that applicants choose from, up to ten."
      noun="gateway"
      icon="card-outline"
      items={gateways}
      newItem={{ id: '', kind: 'card', name: {} }}
      schema={gatewayFormSchema}
      errorMessages={{ 'already-exists': 'Another gateway has this ID.' }}
      getKey={({ id }) => id}
      getName={({ name }) => formatText(name)}
      columns={{
        Gateway: ({ name }) => <strong>{formatText(name)}</strong>,
        Kind: ({ kind }) => KIND_LABELS[kind],
        ID: ({ id }) => <code>{id}</code>,
      }}
      onSave={saveGateway}
      removal={{
        consequence: 'Applicants can no longer choose it.',
        onRemove: gateway =>
          saveSettings({
            gateways: gateways.filter(({ id }) => id !== gateway.id),
          }),
      }}
    >
      {(gateway, isNew) => (
        <>
          <TranslatedInputs binding={gateway.select('name')} label="Name" />
          <div className="columns">
            <Select
              binding={gateway.select('kind')}
              label="Kind"
              options={listOptions(KIND_LABELS)}
            />
            <TextInput
              binding={gateway.select('id')}
              label="ID"
              hint="As your payment connector knows it, such as “net-banking”."
              disabled={!isNew}
            />
          </div>
        </>
      )}
    </RecordsPage>
  );
}
