import {
  formatCalendarDate,
  formatNumber,
  localizeText,
  type FieldError,
  type FormField,
} from '@arzi/domain';
import APP_TEXTS from '../../../src/i18n/form/en.json';

function formatLimit(limit: number | string): string {
  return typeof limit === 'number'
    ? formatNumber(limit)
    : formatCalendarDate(limit, 'en');
}

/** The message that the app shows. Only a rule's own message follows `language`. */
export function describeFieldError(
  error: FieldError,
  field: FormField,
  language: string,
): string {
  const { required, errors } = APP_TEXTS;
  if (error.code === 'required') {
    return required[field.type];
  }
  if (error.code === 'rule') {
    return (
      localizeText(error.message ?? {}, language) || errors['invalid-value']
    );
  }
  const { code, ...limits } = error;
  const [limit = 0] = Object.values<number | string>(limits);
  return errors[code].replace('{{limit}}', formatLimit(limit));
}
