import {
  fileRefSchema,
  formatFieldValue,
  type Action,
  type FormField,
  type Note,
} from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Quote, Row, Stack, Text } from '../../../components';
import { FieldAnswers } from '../../../components/form';
import { useAppNavigation } from '../../../hooks';
import { useFormat } from '../../../i18n';

interface ValueProps {
  label: string;
  field: FormField;
  value: unknown;
}

function ComparedValue({ label, field, value }: ValueProps) {
  const { t } = useTranslation('tasks');
  const { language } = useFormat();
  const navigation = useAppNavigation();
  const file = fileRefSchema.safeParse(value).data;
  return (
    <View style={styles.value}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      {file ? (
        <Button
          variant="link"
          label={file.name}
          accessibilityLabel={`${label}: ${file.name}`}
          onPress={() => navigation.navigate('FileViewer', { file })}
        />
      ) : (
        <Text variant="smallStrong">
          {formatFieldValue(field, value, language) || t('history.empty')}
        </Text>
      )}
    </View>
  );
}

interface Props {
  action: Action;
  note: Note | undefined;
  fields: FormField[];
}

/** An action's comment, an official's findings, and what a reply changed. */
export function ActionDetails({ action, note, fields }: Props) {
  const { t } = useTranslation('tasks');
  const { localize } = useFormat();
  const comment = note?.comment ?? action.comment;
  const changedFields = fields.filter(({ key }) => key in action.formData);

  return (
    <Stack gap="sm">
      {comment !== '' && <Quote text={comment} />}
      {note && Object.keys(note.formData).length > 0 && (
        <FieldAnswers fields={fields} values={note.formData} />
      )}
      {changedFields.map(field => (
        <View key={field.key}>
          <Text variant="small">{localize(field.label)}</Text>
          <Row style={styles.values}>
            <ComparedValue
              label={t('history.before')}
              field={field}
              value={action.previousValues[field.key]}
            />
            <ComparedValue
              label={t('history.after')}
              field={field}
              value={action.formData[field.key]}
            />
          </Row>
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  values: { alignItems: 'flex-start' },
  value: { flex: 1, alignItems: 'flex-start' },
});
