const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Reads an unsigned number with a decimal point or comma. Returns NaN for any other text. */
export function parseDecimal(text: string): number {
  // NFKC maps the full-width digits of East Asian keyboards to ASCII.
  const trimmed = text.normalize('NFKC').trim();
  return DECIMAL_PATTERN.test(trimmed)
    ? Number(trimmed.replace(',', '.'))
    : NaN;
}
