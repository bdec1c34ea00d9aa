/** Counts code points, as the server's length limits do: an emoji is one, not two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
