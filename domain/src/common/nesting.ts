/** Whether objects and arrays nest more than `maxDepth` levels. It descends no further than that. */
export function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  return (
    maxDepth === 0 ||
    Object.values(value).some(child => exceedsDepth(child, maxDepth - 1))
  );
}
