/** `+919876543210` becomes `+91 98765 43210`, with spaces that do not break. */
export function formatMobile(mobile: string): string {
  return mobile.replace(/^(\+91)(\d{5})(\d{5})$/, '$1\u00a0$2\u00a0$3');
}
