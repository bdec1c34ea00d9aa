const UNIT = /^R\s*|\s*%$/gi;
const INTEGER = /^(\d{1,3}(?:[\s,]\d{3})+|\d+)(?:[.,]0{1,2})?$/;
const DECIMAL = /^\d*[.,]?\d+$/;

/** Reads "25 000", "25,000" or "R250,00". Returns null for a fraction or the ambiguous "25.000". */
export function parseInteger(text: string): number | null {
  const digits = INTEGER.exec(text.trim().replace(UNIT, ''))?.[1];
  return digits === undefined ? null : Number(digits.replace(/\D/g, ''));
}

/** Reads "30.4" or "30,4". No decimal field reaches 1,000, so a comma never groups thousands. */
export function parseDecimal(text: string): number | null {
  const numberText = text.trim().replace(UNIT, '');
  return DECIMAL.test(numberText) ? Number(numberText.replace(',', '.')) : null;
}
