import {
  formatCalendarDate,
  formatPaise,
  localizeText,
  type AlertKind,
  type AlertNotification,
  type ApplicantAlertKind,
  type Application,
  type Language,
} from '@arzi/domain';
import en from './texts/en.json';
import hi from './texts/hi.json';
import mr from './texts/mr.json';
import ta from './texts/ta.json';

export type TextValues = Record<string, string>;
type AlertText = Pick<AlertNotification, 'title' | 'body'>;

const TEXTS: Record<Language, typeof en> = { en, hi, mr, ta };

/** One pass, so a value that looks like a placeholder stays text. */
function fillPlaceholders(template: string, values: TextValues): string {
  return template.replace(/{{(\w+)}}/g, (_, name) => values[name] ?? '');
}

export function getApplicationValues(
  application: Application,
  language: Language,
): TextValues {
  return {
    service: localizeText(application.serviceName, language),
    name: application.beneficiary.name,
    number: application.number,
    fee: formatPaise(application.feePaise),
    date: formatCalendarDate(application.dueDate, language),
  };
}

/** A body can start with `{{application}}`, which names the service and the beneficiary. */
export function composeAlert(
  language: Language,
  kind: AlertKind,
  values: TextValues,
): AlertText {
  const texts = TEXTS[language];
  const application = fillPlaceholders(texts.application, values);
  const { title, body } = texts.kinds[kind];
  return { title, body: fillPlaceholders(body, { ...values, application }) };
}

export function composeSms({ title, body }: AlertText): string {
  return `Arzi: ${title}. ${body.replace('\n', '. ')}`;
}

export function composeEmail(language: Language, { title, body }: AlertText) {
  return { subject: title, text: `${body}\n\n${TEXTS[language].emailFooter}` };
}

/**
 * A walk-in's mobile number is unverified, so the text has no name and no service.
 * The application number spells the service, so only its last digits appear.
 */
export function composeWalkInSms(
  { language, number }: Application,
  kind: ApplicantAlertKind,
): string {
  const texts = TEXTS[language];
  return composeSms({
    title: texts.kinds[kind].title,
    body: fillPlaceholders(texts.walkIn, { lastDigits: number.slice(-4) }),
  });
}
