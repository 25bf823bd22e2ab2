import { listAllFields } from '@arzi/domain';
import { useWorkspace } from '../../app/contexts';
import {
  LANGUAGE_LABELS,
  formatText,
  listTextLanguages,
} from '../../components/format';
import { Section } from '../../components/Page';
import {
  Checkbox,
  MultipleChoice,
  Select,
  listOptions,
} from '../../forms/choiceInputs';
import { LocalizedInput, NumberInput } from '../../forms/textInputs';
import { useEditor } from '../editorContext';
import { RoleSelect } from '../inputs/RoleSelect';
import { TemplateInput } from '../inputs/TemplateInput';
import { MODE_OPTIONS, listFieldOptions } from '../options';

const KIND_OPTIONS = listOptions({
  certificate: 'Certificate',
  licence: 'Licence',
  ticket: 'Ticket',
});

export function DocumentTab() {
  const { tenant } = useWorkspace();
  const { definition, content } = useEditor();
  const output = content.select('output').withDefault({});
  const templates = output.select('templates').withDefault({});
  const fields = listAllFields(content.value);
  const printableOptions = listFieldOptions(
    fields.filter(field => field.type !== 'file'),
  );
  // An imported definition can carry a text in a language that the tenant does not offer.
  const otherLanguages = new Set([
    ...listTextLanguages(tenant).slice(1),
    ...Object.keys(templates.value),
  ]);
  const languageLabels: Record<string, string> = LANGUAGE_LABELS;
  return (
    <>
      <Section
        title="The issued document"
        description="A signed PDF with a QR code, issued on approval."
      >
        <div className="columns">
          <Select
            binding={output.select('kind').withDefault('certificate')}
            label="Kind"
            options={KIND_OPTIONS}
          />
          <LocalizedInput
            binding={output.select('title')}
            label="Title"
            placeholder={formatText(definition.value.service.name)}
          />
        </div>
        <TemplateInput
          binding={content.select('outputTemplate')}
          language="en"
          label="Text"
          hint="Leave a blank line between paragraphs."
        />
        {[...otherLanguages].map(language => (
          <TemplateInput
            key={language}
            binding={templates.select(language)}
            language={language}
            label={`Text in ${languageLabels[language] ?? language}`}
            hint={
              !templates.value[language] &&
              'While this is empty, the text above is used.'
            }
          />
        ))}
      </Section>
      <Section title="Printed details">
        <MultipleChoice
          binding={output.select('detailKeys').withDefault([])}
          label="Fields in the table under the text"
          options={printableOptions}
          isOrdered
        />
        <MultipleChoice
          binding={output.select('qrFieldKeys').withDefault([])}
          label="Fields in the QR code"
          hint="Up to five. Anyone who scans the code sees them."
          options={printableOptions}
          isOrdered
        />
      </Section>
      <Section title="Validity and delivery">
        <div className="columns">
          <NumberInput
            binding={output.select('validityDays')}
            label="Valid for days"
            placeholder="No expiry"
          />
          <Select
            binding={output.select('validUntilKey')}
            label="Or valid until the date in"
            options={listFieldOptions(fields, 'date')}
            emptyLabel="No field"
          />
        </div>
        <RoleSelect
          binding={output.select('redeemRole')}
          label="Redeemed by"
          hint="For a ticket: the role that scans it and marks it as used."
          emptyLabel="Nobody"
        />
        <Checkbox
          binding={output.select('needsOfficialESign')}
          label="The approving official e-signs it"
        />
        <MultipleChoice
          binding={content.select('deliveryModes').withDefault(['online'])}
          label="Where people collect it"
          options={MODE_OPTIONS}
        />
      </Section>
    </>
  );
}
