export type NavigationKind = 'return' | 'page' | 'external' | 'blocked';

const PAGE_SCHEME_PATTERN = /^(https?|about):/i;
// These schemes address the app's own data or arbitrary Android components.
const BLOCKED_SCHEME_PATTERN = /^(file|content|javascript|data|blob|intent):/i;

/** Decides what a web view does with a navigation to `url`. */
export function classifyNavigation(
  url: string,
  returnUrlPrefix: string,
): NavigationKind {
  if (url.startsWith(returnUrlPrefix)) {
    return 'return';
  }
  if (PAGE_SCHEME_PATTERN.test(url)) {
    return 'page';
  }
  return BLOCKED_SCHEME_PATTERN.test(url) ? 'blocked' : 'external';
}
