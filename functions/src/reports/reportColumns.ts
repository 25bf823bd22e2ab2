import {
  ArziError,
  convertPaiseToRupees,
  formatFieldValue,
  localizeText,
  type FormField,
  type Language,
  type Office,
  type ReportCell,
  type ReportColumn,
} from '@arzi/domain';
import type { ApplicationRecord } from './readApplicationPage';
import { REPORT_TEXTS } from './texts';

export interface ColumnReader extends ReportColumn {
  readCell(record: ApplicationRecord): ReportCell;
}

export function getAllValues(record: ApplicationRecord) {
  return { ...record.application.data, ...record.officialValues };
}

function listApplicationColumns(
  offices: Office[],
  language: Language,
): ColumnReader[] {
  const texts = REPORT_TEXTS[language];
  const officeNames = new Map<string | null, string>(
    offices.map(({ id, name }) => [id, localizeText(name, language)]),
  );
  const defineColumn = (
    property: keyof typeof texts.application,
    type: ReportColumn['type'],
    readProperty: (application: ApplicationRecord['application']) => ReportCell,
  ): ColumnReader => ({
    key: `application.${property}`,
    label: texts.application[property],
    type,
    readCell: ({ application }) => readProperty(application),
  });
  return [
    defineColumn('number', 'text', ({ number }) => number),
    defineColumn('status', 'text', ({ status }) => texts.status[status]),
    defineColumn('beneficiary', 'text', ({ beneficiary }) => beneficiary.name),
    defineColumn(
      'office',
      'text',
      ({ officeId }) => officeNames.get(officeId) ?? '',
    ),
    defineColumn('submittedOn', 'date', ({ submittedOn }) => submittedOn),
    defineColumn('decidedOn', 'date', ({ decision }) => decision?.on ?? ''),
    defineColumn('fee', 'rupees', ({ feePaise }) =>
      convertPaiseToRupees(feePaise),
    ),
  ];
}

function getColumnType(field: FormField): ReportColumn['type'] {
  if (field.type === 'number') {
    return field.numberFormat === 'rupees' ? 'rupees' : 'number';
  }
  return field.type === 'date' ? 'date' : 'text';
}

/** Numbers and dates stay unformatted, so that a spreadsheet can calculate with them. */
function createFieldColumn(field: FormField, language: Language): ColumnReader {
  return {
    key: field.key,
    label: localizeText(field.label, language),
    type: getColumnType(field),
    readCell(record) {
      const values = getAllValues(record);
      const value = Object.hasOwn(values, field.key) ? values[field.key] : null;
      return typeof value === 'number' ||
        (typeof value === 'string' && field.type === 'date')
        ? value
        : formatFieldValue(field, value, language);
    },
  };
}

/** The application's own properties, then `fields`. */
export function listColumns(
  fields: FormField[],
  offices: Office[],
  language: Language,
): ColumnReader[] {
  return [
    ...listApplicationColumns(offices, language),
    ...fields.map(field => createFieldColumn(field, language)),
  ];
}

export function getColumn(columns: ColumnReader[], key: string): ColumnReader {
  const column = columns.find(candidate => candidate.key === key);
  if (column === undefined) {
    throw new ArziError('definition-invalid', `Column ${key} does not exist`);
  }
  return column;
}
