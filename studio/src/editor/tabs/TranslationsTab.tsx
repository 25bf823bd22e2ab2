import type { Language } from '@arzi/domain';
import {
  listDefinitionTexts,
  listMissingTranslations,
  type DefinitionText,
} from '@arzi/domain/src/authoring';
import { setWith } from 'es-toolkit/compat';
import { produce } from 'immer';
import { useState } from 'react';
import { Link } from 'wouter';
import { useWorkspace } from '../../app/contexts';
import {
  LANGUAGE_LABELS,
  formatText,
  listTextLanguages,
} from '../../components/format';
import { Section } from '../../components/Page';
import { Badge, EmptyState, Notice } from '../../components/states';
import { Table } from '../../components/Table';
import { createBinding } from '../../forms/binding';
import { Checkbox } from '../../forms/choiceInputs';
import { formatPath } from '../../forms/problems';
import { LocalizedInput } from '../../forms/textInputs';
import { useEditor } from '../editorContext';
import { describeLocation, getDraftLink } from '../locations';

function TranslationInput({
  row: { path, text },
  language,
}: {
  row: DefinitionText;
  language: Language;
}) {
  const { store } = useEditor();
  const binding = createBinding(
    text,
    change =>
      store.getState().update(
        // The customizer keeps a numeric option value from creating an array.
        current =>
          produce(current, draft => {
            setWith(draft, path, change(text), child => child ?? {});
          }),
        [...path, language],
      ),
    path,
  );
  return (
    <LocalizedInput
      binding={binding}
      lang={language}
      label={`${formatText(text)} in ${LANGUAGE_LABELS[language]}`}
      placeholder="Missing"
      // An emptied text stays stored, so that its row does not vanish during typing.
      isOptional={false}
      isLabelHidden
      isMultiline
    />
  );
}

export function TranslationsTab() {
  const languages = listTextLanguages(useWorkspace().tenant);
  const { definition, draft } = useEditor();
  const missingTranslations = listMissingTranslations(
    definition.value,
    languages,
  );
  // Fixed when the filter is switched on, so that a row does not vanish while it is typed in.
  const [filterPaths, setFilterPaths] = useState<Set<string> | null>(null);
  const rows = listDefinitionTexts(definition.value).filter(
    ({ path, text }) =>
      Object.keys(text).length > 0 &&
      (filterPaths?.has(formatPath(path)) ?? true),
  );
  const untranslatedTemplates = missingTranslations.filter(
    ({ path }) => path.at(-1) === 'templates',
  );
  const setFilter = (isEnabled?: boolean) =>
    setFilterPaths(
      isEnabled
        ? new Set(missingTranslations.map(({ path }) => formatPath(path)))
        : null,
    );

  return (
    <Section
      title="Translations"
      description="A missing translation does not stop publishing. People then see the English text."
    >
      <div className="row">
        {languages.map(language => {
          const missingCount = missingTranslations.filter(
            missing => missing.language === language,
          ).length;
          return (
            <Badge
              key={language}
              tone={missingCount > 0 ? 'attention' : 'success'}
              icon={missingCount > 0 ? 'alert-circle' : 'checkmark-circle'}
            >
              {LANGUAGE_LABELS[language]}:{' '}
              {missingCount > 0 ? `${missingCount} missing` : 'complete'}
            </Badge>
          );
        })}
        <span className="grow" />
        <Checkbox
          binding={{ value: filterPaths !== null, setValue: setFilter }}
          label="Show only what is missing"
        />
      </div>
      {untranslatedTemplates.length > 0 && (
        <Notice tone="attention">
          The document's text is not translated into every language.{' '}
          <Link href={getDraftLink(draft.id, 'document')}>
            Translate it under Document
          </Link>
        </Notice>
      )}
      {rows.length === 0 ? (
        <EmptyState
          icon="language-outline"
          title="Nothing to translate"
          text="Every label has a text in each language."
        />
      ) : (
        <div className="translations">
          <Table
            items={rows}
            getKey={({ path }) => formatPath(path)}
            columns={{
              Where: ({ path }) => (
                <small>{describeLocation(definition.value, path)}</small>
              ),
              ...Object.fromEntries(
                languages.map(language => [
                  LANGUAGE_LABELS[language],
                  (row: DefinitionText) => (
                    <TranslationInput row={row} language={language} />
                  ),
                ]),
              ),
            }}
          />
        </div>
      )}
    </Section>
  );
}
