const DECIMAL_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)$/;

// Constructing an Intl.NumberFormat is slow on Hermes, so each is built once.
const numberFormats = new Map<number, Intl.NumberFormat>();

/** Parses "62.5" or "62,5". Returns null unless `text` is an unsigned decimal. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText)
    ? Number(trimmedText.replace(',', '.'))
    : null;
}

export function roundHalfUp(value: number, decimalCount = 0): number {
  const scale = 10 ** decimalCount;
  // toPrecision removes binary error: 1.005 * 100 is 100.49999999999999.
  return Math.round(Number((value * scale).toPrecision(15))) / scale;
}

/** Formats with Indian digit grouping and no trailing zeros: "1,23,456.5". */
export function formatNumber(value: number, maxDecimalCount = 0): string {
  let numberFormat = numberFormats.get(maxDecimalCount);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat('en-IN', {
      maximumFractionDigits: maxDecimalCount,
    });
    numberFormats.set(maxDecimalCount, numberFormat);
  }
  // Adding 0 turns -0 into 0.
  return numberFormat.format(roundHalfUp(value, maxDecimalCount) + 0);
}
