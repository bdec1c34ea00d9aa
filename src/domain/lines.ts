/** Returns the trimmed, non-blank lines of a catalogue field that holds one item per line. */
export function splitLines(text: string | null): string[] {
  return (text ?? '')
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
}
