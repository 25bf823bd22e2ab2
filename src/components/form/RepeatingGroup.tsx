import { getMaxRowCount, type FormField } from '@arzi/domain';
import { memo } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n';
import { Button } from '../basics/Button';
import { Stack } from '../basics/layout';
import { Card } from '../content/Card';
import { Field } from '../inputs/Field';
import { ScalarField } from './ScalarField';
import type { DefinitionForm } from './useDefinitionForm';
import { useFieldState } from './useFieldState';
import { useFocusTarget } from './useFocusTarget';

interface Props {
  form: DefinitionForm;
  group: FormField;
}

function RepeatingGroupView({ form, group }: Props) {
  const { t } = useTranslation(['form', 'common']);
  const groupLabel = useFormat().localize(group.label);
  const columns = group.fields ?? [];
  const fieldState = useFieldState(form, group, group.key);
  const { containerRef } = useFocusTarget(form, group.key);
  const {
    fields: rows,
    append,
    remove,
  } = useFieldArray({ control: form.control, name: group.key });
  const addLabel = t(rows.length > 0 ? 'addAnotherRow' : 'addRow');

  function addRow() {
    const row = Object.fromEntries(columns.map(({ key }) => [key, '']));
    append(row, { shouldFocus: false });
  }

  function removeRow(index: number) {
    form.resetTouchedRows(group.key);
    remove(index);
  }

  return (
    <View ref={containerRef} collapsable={false}>
      <Field {...fieldState}>
        <Stack>
          {rows.map((row, index) => (
            <Card
              key={row.id}
              title={t('rowTitle', { number: index + 1 })}
              action={{
                label: t('common:remove'),
                accessibilityLabel: t('removeRow', { number: index + 1 }),
                onPress: () => removeRow(index),
              }}
            >
              {columns.map(column => (
                <ScalarField
                  key={column.key}
                  form={form}
                  field={column}
                  path={`${group.key}.${index}.${column.key}`}
                />
              ))}
            </Card>
          ))}
          {rows.length < getMaxRowCount(group) && (
            <Button
              variant="secondary"
              icon="add"
              label={addLabel}
              accessibilityLabel={`${addLabel}: ${groupLabel}`}
              onPress={addRow}
            />
          )}
        </Stack>
      </Field>
    </View>
  );
}

export const RepeatingGroup = memo(RepeatingGroupView);
