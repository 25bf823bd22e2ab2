const PAISE_PER_RUPEE = 100;

const decimalFormat = new Intl.NumberFormat('en-IN', {
  maximumFractionDigits: 6,
});
const twoDigitFractionFormat = new Intl.NumberFormat('en-IN', {
  minimumFractionDigits: 2,
});

export function convertRupeesToPaise(rupees: number): number {
  // toPrecision removes the binary error in products such as 1.005 * 100.
  return Math.round(Number((rupees * PAISE_PER_RUPEE).toPrecision(15)));
}

export function convertPaiseToRupees(paise: number): number {
  return paise / PAISE_PER_RUPEE;
}

/** Formats with Indian digit grouping: `1,20,000`. */
export function formatNumber(value: number): string {
  return decimalFormat.format(value);
}

/** `₹1,20,000`, `₹5.10` or `−₹69`. */
export function formatPaise(paise: number): string {
  const format =
    paise % PAISE_PER_RUPEE === 0 ? decimalFormat : twoDigitFractionFormat;
  return `${paise < 0 ? '−' : ''}₹${format.format(Math.abs(paise) / PAISE_PER_RUPEE)}`;
}
