/** Even numbers, so that the middle grid line is a whole count. */
const AXIS_STEPS = [2, 4, 6, 8, 10];

/** The smallest round number that is at least `maxValue`. */
export function getAxisMax(maxValue: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(maxValue, 1)));
  const step = AXIS_STEPS.find(value => value * magnitude >= maxValue) ?? 10;
  return step * magnitude;
}

export function clampIndex(index: number, itemCount: number): number {
  return Math.min(Math.max(Math.round(index), 0), itemCount - 1);
}
