export function toError(cause: unknown): Error {
  return cause instanceof Error ? cause : new Error(JSON.stringify(cause));
}
