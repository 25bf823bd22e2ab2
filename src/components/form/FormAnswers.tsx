import {
  fileRefSchema,
  formatFieldValue,
  listFormPages,
  listRows,
  type FormField,
  type FormPage,
  type FormValues,
  type VersionContent,
} from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { Card } from '../content/Card';
import { KeyValueList } from '../content/KeyValueList';
import { AnnexureRow } from './AnnexureRow';

interface FieldAnswersProps {
  fields: FormField[];
  /** Normalised. A field with no value is left out. */
  values: FormValues;
}

export function FieldAnswers({ fields, values }: FieldAnswersProps) {
  const { t } = useTranslation('form');
  const { language, localize } = useFormat();
  const answeredFields = fields.filter(({ key }) => Object.hasOwn(values, key));
  const rows = answeredFields
    .filter(field => field.type !== 'file')
    .map(field => ({
      label: localize(field.label),
      value: formatFieldValue(field, values[field.key], language),
    }));
  const annexures = answeredFields
    .flatMap(field => [
      { field, value: values[field.key] },
      ...listRows(values[field.key]).flatMap(row =>
        (field.fields ?? []).map(column => ({
          field: column,
          value: row[column.key],
        })),
      ),
    ])
    .filter(({ field }) => field.type === 'file');

  if (answeredFields.length === 0) {
    return <Text color="secondaryText">{t('noAnswers')}</Text>;
  }
  return (
    <Stack gap="sm">
      {rows.length > 0 && <KeyValueList rows={rows} />}
      {annexures.map(({ field, value }, index) => {
        const file = fileRefSchema.safeParse(value).data;
        return (
          file && (
            <AnnexureRow
              key={index}
              file={file}
              title={localize(field.label)}
            />
          )
        );
      })}
    </Stack>
  );
}

interface FormAnswersProps {
  content: VersionContent;
  values: FormValues;
  /** Adds a Change link to each section. */
  onChangePage?(page: FormPage): void;
  /** With `onChangePage`, an unanswered section is shown unless all of it is hidden. */
  hiddenKeys?: string[];
}

/** The applicant's answers, one card a section. */
export function FormAnswers({
  content,
  values,
  onChangePage,
  hiddenKeys = [],
}: FormAnswersProps) {
  const { t } = useTranslation(['form', 'common']);
  const { localize } = useFormat();
  const pages = listFormPages(content).filter(({ fields }) =>
    fields.some(({ key }) =>
      onChangePage ? !hiddenKeys.includes(key) : Object.hasOwn(values, key),
    ),
  );

  return pages.map(page => {
    const title = page.title ? localize(page.title) : t('details');
    return (
      <Card
        key={page.id}
        title={title}
        action={
          onChangePage && {
            label: t('common:change'),
            accessibilityLabel: `${t('common:change')}: ${title}`,
            onPress: () => onChangePage(page),
          }
        }
      >
        <FieldAnswers fields={page.fields} values={values} />
      </Card>
    );
  });
}
