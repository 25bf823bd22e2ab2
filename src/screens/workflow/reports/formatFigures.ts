import { formatNumber } from '@arzi/domain';

const NO_FIGURE = '–';

export function formatShare(share: number | null): string {
  return share === null ? NO_FIGURE : `${Math.round(share * 100)}%`;
}

export function roundAverage(value: number): number {
  return Number(value.toFixed(1));
}

export function formatAverage(value: number | null): string {
  return value === null ? NO_FIGURE : formatNumber(roundAverage(value));
}
