import { SYSTEM_ROLES, type LocalizedText } from '@arzi/domain';
import { z } from 'zod';
import { useWorkspace } from '../app/contexts';
import {
  LANGUAGE_LABELS,
  formatText,
  listTextLanguages,
} from '../components/format';
import { createNumberedName, deriveKey } from '../editor/keys';
import { RecordsPage } from './RecordsPage';
import { TranslatedInputs, requiredTextSchema } from './TranslatedInputs';
import { useTenantSettings } from './useTenantSettings';

interface Role {
  id: string;
  name: LocalizedText;
}

const roleFormSchema = z.object({ name: requiredTextSchema });

export function RolesPage() {
  const { tenant } = useWorkspace();
  const saveSettings = useTenantSettings();
  const roles = Object.entries(tenant.roleNames)
    .map(([id, name]) => ({ id, name }))
    .sort((first, second) => first.id.localeCompare(second.id));

  function saveRole({ id, name }: Role) {
    const usedIds = [
      ...Object.keys(tenant.roleNames),
      ...Object.values(SYSTEM_ROLES),
    ];
    const roleId =
      id ||
      (deriveKey(formatText(name), usedIds) ??
        createNumberedName('role', usedIds));
    return saveSettings({ roleNames: { ...tenant.roleNames, [roleId]: name } });
  }

  return (
    <RecordsPage<Role>
      title="Roles"
      description="The posts that act on applications. Designers choose them for steps, and you give them to staff."
      noun="role"
      icon="ribbon-outline"
      items={roles}
      newItem={{ id: '', name: {} }}
      schema={roleFormSchema}
      getKey={({ id }) => id}
      getName={({ name }) => formatText(name)}
      columns={Object.fromEntries(
        listTextLanguages(tenant).map(language => [
          LANGUAGE_LABELS[language],
          ({ name }: Role) =>
            name[language] ? (
              <span lang={language}>{name[language]}</span>
            ) : (
              <small>Missing</small>
            ),
        ]),
      )}
      onSave={saveRole}
    >
      {role => <TranslatedInputs binding={role.select('name')} label="Name" />}
    </RecordsPage>
  );
}
