export const CODE_LENGTH = 6;

/** Returns the address as the server stores it, or null when `text` cannot be an address. */
export function parseEmail(text: string): string | null {
  const email = text.trim().toLowerCase();
  return /^[^\s@]+@[^\s@]+\.[^\s@.]+$/.test(email) ? email : null;
}

/** Returns the digits typed so far, or the code within pasted text such as a whole mail. */
export function extractCode(text: string): string {
  const candidate = text.match(/\b\d{3}[\s-]?\d{3}\b/)?.[0] ?? text;
  return candidate.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
