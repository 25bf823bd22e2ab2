import {
  formatCalendarDate,
  localizeText,
  VERIFICATION_TONES,
  type Language,
  type PublicDocument,
  type Tenant,
  type Verification,
} from '@arzi/domain';
import { Page } from '../web/Page';
import { Rows } from '../web/Rows';
import { DOCUMENT_TEXTS } from './texts';

const ICON_PATHS = {
  success: 'm4 13 5 5L20 6',
  attention: 'M12 4v10m0 5v.5',
  error: 'M5 5l14 14M19 5 5 19',
};

interface VerificationPageProps {
  verification: Verification;
  tenant: Tenant | null;
  language: Language;
  checkedOn: string;
}

export function VerificationPage({
  verification: { status, document },
  tenant,
  language,
  checkedOn,
}: VerificationPageProps) {
  const texts = DOCUMENT_TEXTS[language];
  const tone = VERIFICATION_TONES[status];
  return (
    <Page language={language} title={texts.page.title} tenant={tenant}>
      <div className="centered">
        <svg
          className={`result-icon ${tone}`}
          viewBox="0 0 24 24"
          aria-hidden="true"
        >
          <path
            d={ICON_PATHS[tone]}
            fill="none"
            stroke="currentColor"
            strokeWidth="2.5"
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </svg>
        <h1>{texts.status[status].title}</h1>
        <p className="secondary">{texts.status[status].message}</p>
      </div>
      {document && (
        <section className="card">
          <h2>{localizeText(document.title ?? undefined, language)}</h2>
          <Rows rows={listRows(document, language)} />
        </section>
      )}
      <p className="caption centered">
        {`${texts.page.checkedOn} ${formatCalendarDate(checkedOn, language)}`}
      </p>
    </Page>
  );
}

function listRows(document: PublicDocument, language: Language) {
  const texts = DOCUMENT_TEXTS[language];
  const listDateRow = (label: string, date: string | null) =>
    date ? [{ label, value: formatCalendarDate(date, language) }] : [];
  return [
    { label: texts.applicationNumber, value: document.applicationNumber },
    ...document.publicFields.map(field => ({
      label: localizeText(field.label, language),
      value: localizeText(field.value, language),
    })),
    ...listDateRow(texts.issuedOn, document.issuedOn),
    ...listDateRow(texts.validUntil, document.validUntil),
  ];
}
