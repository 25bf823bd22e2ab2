export type Variant = 'citizen' | 'workflow';

const DEVICE_FAULTS = ['permissions-denied', 'scanner-crash'] as const;

/** The preview page's query parameters. */
export interface PreviewOptions {
  variant: Variant;
  /** A test login to sign in as; omit to start signed out. */
  login?: string;
  /** A tenant id; omit to start at the instance picker. */
  tenant?: string;
  language?: string;
  fault?: (typeof DEVICE_FAULTS)[number];
}

export function parsePreviewOptions(search: string): PreviewOptions {
  const parameters = new URLSearchParams(search);
  return {
    variant: parameters.get('variant') === 'workflow' ? 'workflow' : 'citizen',
    login: parameters.get('login') ?? undefined,
    tenant: parameters.get('tenant') ?? undefined,
    language: parameters.get('language') ?? undefined,
    fault: DEVICE_FAULTS.find(fault => fault === parameters.get('fault')),
  };
}

export function formatPreviewQuery(options: PreviewOptions): string {
  const entries = Object.entries(options).filter(([, value]) => value);
  return `?${new URLSearchParams(entries)}`;
}
