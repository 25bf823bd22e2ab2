import {
  compileForm,
  evaluateForm,
  formatPaise,
  getCalendarDate,
  listFormPages,
  localizeText,
  versionContentSchema,
  type FormValues,
  type VersionContent,
} from '@arzi/domain';
import { compileRules } from '@arzi/domain/src/studio';
import { useMemo, useState } from 'react';
import { useWorkspace } from '../app/contexts';
import { formatCount } from '../components/format';
import { Notice } from '../components/states';
import { PreviewField } from './PreviewField';

/** Leaves out the rules that have a problem. Null when a setting has no valid shape. */
function compilePreview(content: VersionContent) {
  if (!versionContentSchema.safeParse(content).success) {
    return null;
  }
  let usableContent = content;
  // Removing one hide cycle can uncover another, hence the loop.
  while (compileRules(usableContent).problems.length > 0) {
    const faultyIndexes = compileRules(usableContent).problems.map(
      ({ path }) => path[1],
    );
    usableContent = {
      ...content,
      rules: usableContent.rules.filter(
        (_rule, index) => !faultyIndexes.includes(index),
      ),
    };
  }
  return {
    form: compileForm(usableContent),
    skippedRuleCount: content.rules.length - usableContent.rules.length,
  };
}

export function FormPreview({
  content,
  language,
}: {
  content: VersionContent;
  language: string;
}) {
  const { tenant } = useWorkspace();
  const [values, setValues] = useState<FormValues>({});
  const preview = useMemo(() => compilePreview(content), [content]);
  if (preview === null) {
    return (
      <Notice tone="attention">
        The preview returns when the marked settings are corrected.
      </Notice>
    );
  }

  const evaluation = evaluateForm(preview.form, values, {
    today: getCalendarDate(new Date(), tenant.timeZone),
  });
  return (
    <>
      <div className="preview-form stack" lang={language}>
        {preview.skippedRuleCount > 0 && (
          <Notice tone="attention">
            Shown without{' '}
            {formatCount(preview.skippedRuleCount, 'unfinished rule')}.
          </Notice>
        )}
        {content.fields.length === 0 && (
          <p className="empty-list">Fields appear here as you add them.</p>
        )}
        {listFormPages(content).map(({ id, title, fields }) => (
          <div key={id} className="stack">
            {localizeText(title ?? {}, language) && (
              <h3>{localizeText(title ?? {}, language)}</h3>
            )}
            {fields
              .filter(({ key }) => !evaluation.hiddenKeys.includes(key))
              .map(field => (
                <PreviewField
                  key={field.key}
                  {...{ field, evaluation, language }}
                  errorKey={field.key}
                  value={values[field.key]}
                  onChange={value =>
                    setValues({ ...values, [field.key]: value })
                  }
                />
              ))}
          </div>
        ))}
      </div>
      <div className="fee panel">
        {evaluation.feeLines.length > 1 &&
          evaluation.feeLines.map(({ label, amountPaise }, index) => (
            <p key={index} className="secondary-text">
              <span>
                {label === null
                  ? 'Service fee'
                  : localizeText(label, language) || 'Adjustment'}
              </span>
              {formatPaise(amountPaise)}
            </p>
          ))}
        <p>
          <strong>Fee</strong>
          <output aria-label="Total fee">
            {evaluation.feePaise === 0
              ? 'Free'
              : formatPaise(evaluation.feePaise)}
          </output>
        </p>
      </div>
    </>
  );
}
