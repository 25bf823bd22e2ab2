/** The header's Back, Android's Back or the swipe gesture of iOS. */
export function isBackAction({ type }: { type: string }): boolean {
  return type === 'GO_BACK' || type === 'POP';
}
