import {
  formatPaise,
  type Language,
  type Service,
  type Tenant,
} from '@arzi/domain';
import { PAGE_TEXTS } from './texts';

/** The tenant and language that a page is shown in. */
export interface Site {
  tenant: Tenant;
  language: Language;
}

export function getPageUrl(
  { tenant, language }: Site,
  ...slugs: string[]
): string {
  return `${[tenant.baseUrl, tenant.id, ...slugs].join('/')}?lang=${language}`;
}

export function describeFee(
  { feePaise, hasVariableFee }: Service,
  language: Language,
): string {
  if (hasVariableFee) {
    return PAGE_TEXTS[language].variableFee;
  }
  return feePaise === 0 ? PAGE_TEXTS[language].free : formatPaise(feePaise);
}

export function describeDeadline(
  { slaDays }: Service,
  language: Language,
): string {
  return slaDays === 0
    ? PAGE_TEXTS[language].sameDay
    : new Intl.NumberFormat(`${language}-IN-u-nu-latn`, {
        style: 'unit',
        unit: 'day',
        unitDisplay: 'long',
      }).format(slaDays);
}
