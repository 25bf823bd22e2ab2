import type { VersionContent } from '@arzi/domain';
import { omit } from 'es-toolkit';
import { Section } from '../../components/Page';
import { ItemList } from '../../forms/ItemList';
import { LocalizedInput } from '../../forms/textInputs';
import { useEditor } from '../editorContext';
import { FieldList } from '../fields/FieldList';
import { createItemId } from '../keys';

/** The fields of a removed section stay in the form. */
function replaceSections(
  content: VersionContent,
  sections: NonNullable<VersionContent['sections']>,
): VersionContent {
  const fields = content.fields.map(field =>
    sections.some(({ id }) => id === field.sectionId)
      ? field
      : omit(field, ['sectionId']),
  );
  return { ...content, sections, fields };
}

export function FormTab() {
  const { content } = useEditor();
  return (
    <>
      <Section
        title="Fields"
        description="What the applicant fills in and attaches."
      >
        <FieldList fields={content.select('fields')} owner="applicant" />
      </Section>
      <Section
        title="Sections"
        description="Each section is one page on the phone. A short form needs none."
      >
        <ItemList
          binding={content.select('sections').withDefault([])}
          noun="section"
          createItem={() => ({ id: createItemId('section'), title: {} })}
          onChange={sections =>
            content.update(current => replaceSections(current, sections))
          }
        >
          {(section, index) => (
            <LocalizedInput
              binding={section.select('title')}
              label={`Title of section ${index + 1}`}
            />
          )}
        </ItemList>
      </Section>
    </>
  );
}
