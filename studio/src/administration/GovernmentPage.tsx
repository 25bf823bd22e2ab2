import { tenantSchema } from '@arzi/domain';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useWorkspace } from '../app/contexts';
import { Button } from '../components/Button';
import { FactList } from '../components/FactList';
import { LANGUAGE_LABELS, formatText } from '../components/format';
import { Page } from '../components/Page';
import { MultipleChoice, listOptions } from '../forms/choiceInputs';
import { FormDialog } from '../forms/FormDialog';
import { TranslatedInputs, requiredTextSchema } from './TranslatedInputs';
import { useTenantSettings } from './useTenantSettings';

const governmentSchema = tenantSchema.pick({ languages: true }).extend({
  localizedName: requiredTextSchema.refine(
    name => tenantSchema.shape.name.safeParse(name.en ?? '-').success,
    'Use a shorter name.',
  ),
  authorityName: requiredTextSchema,
});

export function GovernmentPage() {
  const { tenant } = useWorkspace();
  const saveSettings = useTenantSettings();
  const [isEditing, setIsEditing] = useState(false);
  const publicUrl = `${tenant.baseUrl}/${tenant.id}`;
  const facts = {
    Name: tenant.name,
    'Heading on documents': formatText(tenant.authorityName),
    Languages: tenant.languages
      .map(language => LANGUAGE_LABELS[language])
      .join(', '),
    'Application numbers start with': tenant.code,
    'Time zone': tenant.timeZone,
    'Public page': (
      <a href={publicUrl} target="_blank" rel="noreferrer">
        {publicUrl}
      </a>
    ),
  };
  return (
    <Page
      title="Government"
      description="How your government is named in the app and on documents, and its languages."
      actions={
        <Button
          variant="primary"
          icon="create-outline"
          onClick={() => setIsEditing(true)}
        >
          Edit
        </Button>
      }
    >
      <FactList facts={facts} />
      {isEditing && (
        <FormDialog
          title="Edit government"
          submitLabel="Save"
          initialValue={{
            ...pick(tenant, ['authorityName', 'languages']),
            localizedName: { ...tenant.localizedName, en: tenant.name },
          }}
          schema={governmentSchema}
          onSubmit={settings =>
            saveSettings({ ...settings, name: settings.localizedName.en })
          }
          onClose={() => setIsEditing(false)}
        >
          {form => (
            <>
              <TranslatedInputs
                binding={form.select('localizedName')}
                label="Name"
              />
              <TranslatedInputs
                binding={form.select('authorityName')}
                label="Heading on documents"
              />
              <MultipleChoice
                binding={form.select('languages')}
                label="Languages"
                hint="The first one is the default."
                options={listOptions(LANGUAGE_LABELS)}
                isOrdered
              />
            </>
          )}
        </FormDialog>
      )}
    </Page>
  );
}
