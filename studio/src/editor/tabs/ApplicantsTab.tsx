import { formatText } from '../../components/format';
import { Section } from '../../components/Page';
import {
  Checkbox,
  OptionalSetting,
  Select,
  listOptions,
} from '../../forms/choiceInputs';
import { ItemList } from '../../forms/ItemList';
import { LocalizedInput } from '../../forms/textInputs';
import { useEditor } from '../editorContext';
import { createItemId } from '../keys';
import { listFieldOptions } from '../options';

const SUBJECT_OPTIONS = listOptions({
  applicant: 'The applicant',
  beneficiary: 'The beneficiary',
});

function EligibilitySection() {
  const { content } = useEditor();
  return (
    <Section
      title="Eligibility"
      description="Yes-or-no questions before the form, so that nobody pays for a certain refusal."
    >
      <ItemList
        binding={content.select('eligibility').withDefault([])}
        noun="question"
        emptyText="Everyone may apply."
        createItem={() => ({
          id: createItemId('question'),
          question: {},
          eligibleAnswer: true,
          explanation: {},
        })}
        describeItem={({ question, eligibleAnswer }) => ({
          title: formatText(question),
          summary: `Eligible on “${eligibleAnswer ? 'Yes' : 'No'}”`,
        })}
      >
        {item => (
          <>
            <LocalizedInput
              binding={item.select('question')}
              label="Question"
            />
            <Checkbox
              binding={item.select('eligibleAnswer')}
              label="“Yes” is the eligible answer"
              hint="Untick it if the person must answer “No”."
            />
            <LocalizedInput
              binding={item.select('explanation')}
              label="Explanation"
              hint="Shown to a person who is not eligible."
              isMultiline
            />
          </>
        )}
      </ItemList>
    </Section>
  );
}

function BeneficiarySection() {
  const { content } = useEditor();
  const { fields } = content.value;
  const nameOptions = listFieldOptions(fields, 'text');
  return (
    <Section
      title="Beneficiary"
      description="The person whom the document is for, such as a child."
    >
      <OptionalSetting
        binding={content.select('beneficiary')}
        defaultValue={{ nameKey: nameOptions[0]?.value ?? '' }}
        label="The form names the beneficiary"
        hint="Otherwise it is always the applicant."
      >
        {beneficiary => (
          <>
            <div className="columns">
              <Select
                binding={beneficiary.select('nameKey')}
                label="Name field"
                options={nameOptions}
              />
              <Select
                binding={beneficiary.select('dobKey')}
                label="Date of birth field"
                options={listFieldOptions(fields, 'date')}
                emptyLabel="None"
              />
            </div>
            <Select
              binding={beneficiary.select('genderKey')}
              label="Gender field"
              hint="A list whose values are female, male and transgender."
              options={listFieldOptions(fields, 'select')}
              emptyLabel="None"
            />
            <Checkbox
              binding={beneficiary.select('isUsuallyApplicant')}
              label="Prefill these from the applicant's profile"
            />
          </>
        )}
      </OptionalSetting>
    </Section>
  );
}

export function ApplicantsTab() {
  const { content } = useEditor();
  return (
    <>
      <EligibilitySection />
      <BeneficiarySection />
      <Section title="Identity and signature">
        <Checkbox
          binding={content.select('needsIdentity')}
          label="Check identity"
          hint="Name, date of birth and gender must match the identity number."
        />
        {content.value.needsIdentity && (
          <div className="indented">
            <Select
              binding={content
                .select('identitySubject')
                .withDefault('applicant')}
              label="Whose identity"
              options={SUBJECT_OPTIONS}
            />
          </div>
        )}
        <Checkbox
          binding={content.select('needsESign')}
          label="The applicant e-signs the application"
        />
      </Section>
    </>
  );
}
