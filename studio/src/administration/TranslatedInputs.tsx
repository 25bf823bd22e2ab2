import { localizedTextSchema, type LocalizedText } from '@arzi/domain';
import { useWorkspace } from '../app/contexts';
import { LANGUAGE_LABELS, listTextLanguages } from '../components/format';
import type { Binding } from '../forms/binding';
import { LocalizedInput } from '../forms/textInputs';

export const requiredTextSchema = localizedTextSchema.refine(
  text => text.en?.trim(),
  'Fill this in.',
);

/** The English text, then one input for each other language of the tenant. */
export function TranslatedInputs({
  binding,
  label,
}: {
  binding: Binding<LocalizedText | undefined>;
  label: string;
}) {
  const otherLanguages = listTextLanguages(useWorkspace().tenant).slice(1);
  return (
    <>
      <LocalizedInput binding={binding} label={label} />
      <div className="columns">
        {otherLanguages.map(language => (
          <LocalizedInput
            key={language}
            binding={{ ...binding, path: [...binding.path, language] }}
            lang={language}
            label={`${label} in ${LANGUAGE_LABELS[language]}`}
          />
        ))}
      </div>
    </>
  );
}
