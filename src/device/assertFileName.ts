/** Throws unless `name` is a single path segment. */
export function assertFileName(name: string): void {
  if (name === '' || name.startsWith('.') || /[/\\]/.test(name)) {
    throw new Error(`name "${name}" is not a single, non-hidden path segment`);
  }
}
