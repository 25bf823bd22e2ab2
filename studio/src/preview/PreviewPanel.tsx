import {
  languageSchema,
  type Language,
  type ServiceDefinition,
} from '@arzi/domain';
import { useEffect, useState } from 'react';
import { useWorkspace } from '../app/contexts';
import { LANGUAGE_LABELS, listTextLanguages } from '../components/format';
import { DocumentPreview } from './DocumentPreview';
import { FormPreview } from './FormPreview';

type View = 'form' | 'document';

export function PreviewPanel({
  definition,
  defaultView,
}: {
  definition: ServiceDefinition;
  defaultView: View;
}) {
  const { tenant } = useWorkspace();
  const [view, setView] = useState(defaultView);
  const [language, setLanguage] = useState<Language>('en');
  useEffect(() => setView(defaultView), [defaultView]);

  return (
    <section className="preview" aria-label="Preview">
      <div className="row">
        <h2 className="grow">Preview</h2>
        <button
          type="button"
          className="chip"
          aria-pressed={view === 'form'}
          onClick={() => setView('form')}
        >
          Form
        </button>
        <button
          type="button"
          className="chip"
          aria-pressed={view === 'document'}
          onClick={() => setView('document')}
        >
          PDF
        </button>
        <select
          aria-label="Preview language"
          value={language}
          onChange={({ target }) =>
            setLanguage(languageSchema.parse(target.value))
          }
        >
          {listTextLanguages(tenant).map(code => (
            <option key={code} value={code}>
              {LANGUAGE_LABELS[code]}
            </option>
          ))}
        </select>
      </div>
      {view === 'form' ? (
        <FormPreview content={definition.content} language={language} />
      ) : (
        <DocumentPreview definition={definition} language={language} />
      )}
    </section>
  );
}
