import { listAllFields, type ServiceReport } from '@arzi/domain';
import { omit } from 'es-toolkit';
import APP_TEXTS from '../../../../src/i18n/common/en.json';
import { formatCount, formatText } from '../../components/format';
import { Section } from '../../components/Page';
import type { Binding } from '../../forms/binding';
import { MultipleChoice, Select, listOptions } from '../../forms/choiceInputs';
import { ItemList } from '../../forms/ItemList';
import { LocalizedInput } from '../../forms/textInputs';
import { useEditor } from '../editorContext';
import { ConditionInput } from '../inputs/ConditionInput';
import { createItemId } from '../keys';
import { listFieldOptions } from '../options';

const FEE_OPTION = { value: 'application.fee', label: 'Fee' };
const APPLICATION_OPTIONS = listOptions<string>({
  'application.number': 'Application number',
  'application.status': 'Status',
  'application.beneficiary': 'Beneficiary',
  'application.office': 'Office',
  'application.submittedOn': 'Submitted on',
  'application.decidedOn': 'Decided on',
});
const STATUS_OPTIONS = listOptions<string>(omit(APP_TEXTS.status, ['draft']));

function ReportEditor({ report }: { report: Binding<ServiceReport> }) {
  const fields = listAllFields(useEditor().content.value);
  const columnOptions = [
    ...APPLICATION_OPTIONS,
    FEE_OPTION,
    ...listFieldOptions(fields),
  ];
  return (
    <>
      <LocalizedInput binding={report.select('name')} label="Report name" />
      <MultipleChoice
        binding={report.select('columns')}
        label="Columns"
        options={columnOptions}
        isOrdered
      />
      <Select
        binding={report.select('groupBy')}
        label="Group by"
        options={columnOptions}
        emptyLabel="No grouping"
      />
      <MultipleChoice
        binding={report.select('sums').withDefault([])}
        label="Add up"
        options={[FEE_OPTION, ...listFieldOptions(fields, 'number')]}
      />
      <MultipleChoice
        binding={{
          ...report.select('statuses').withDefault([]),
          setValue: statuses =>
            report
              .select('statuses')
              .setValue(statuses.length > 0 ? statuses : undefined),
        }}
        label="Only these statuses"
        hint="With none ticked, every status is included."
        options={STATUS_OPTIONS}
      />
      <ConditionInput
        binding={report.select('when')}
        label="Only applications where"
        isOptional
      />
    </>
  );
}

export function ReportsTab() {
  const { content } = useEditor();
  return (
    <Section
      title="Reports"
      description="Lists and totals that the department's administrators open and export in Arzi Desk."
    >
      <ItemList
        binding={content.select('reports').withDefault([])}
        noun="report"
        emptyText="Pendency and analytics need no setting up. Add a report to list this service's own answers."
        createItem={(): ServiceReport => ({
          id: createItemId('report'),
          name: {},
          columns: [
            'application.number',
            'application.beneficiary',
            'application.status',
          ],
        })}
        describeItem={({ name, columns }) => ({
          title: formatText(name),
          summary: formatCount(columns.length, 'column'),
        })}
      >
        {report => <ReportEditor report={report} />}
      </ItemList>
    </Section>
  );
}
