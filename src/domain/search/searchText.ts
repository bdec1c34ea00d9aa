/** Returns lower-case words without accents. */
export function splitWords(text: string): string[] {
  return (
    text
      .normalize('NFD')
      .toLowerCase()
      // Dots and apostrophes join their neighbours, so "B.Com" reads as "bcom".
      .replace(/[\u0300-\u036f.'’]/g, '')
      .match(/[a-z0-9]+/g) ?? []
  );
}

/**
 * Gives `word` a first character that occurs only at the start of a word: a capital, or "#" before
 * a digit. `includes` then matches prefixes, much faster than by looking for a leading space.
 */
export function markWordStart(word: string): string {
  const initial = word.charAt(0);
  return initial <= '9' ? `#${word}` : initial.toUpperCase() + word.slice(1);
}
