/** Whether `word` starts with `term` once one letter of `term` is added, dropped, changed or swapped. */
function startsWithOneTypo(word: string, term: string): boolean {
  let index = 0;
  while (index < term.length && word[index] === term[index]) {
    index += 1;
  }
  const remainder = term.slice(index + 1);
  const isSwapped = word[index] === term[index + 1] && word[index + 1] === term[index];
  return (
    word.startsWith(remainder, index + 1) ||
    word.startsWith(remainder, index) ||
    word.startsWith(term.slice(index), index + 1) ||
    (isSwapped && word.startsWith(term.slice(index + 2), index + 2))
  );
}

/** Returns the shortest prefixes of `words` that differ from `term` by one typo. */
export function findCorrections(term: string, words: readonly string[]): string[] {
  const suffix = term.slice(2);
  const corrections = words
    // One typo leaves the first letter or the suffix intact, which excludes most words cheaply.
    .filter(word => (word[0] === term[0] || word.includes(suffix)) && startsWithOneTypo(word, term))
    .map(word => {
      let length = term.length - 1;
      while (!startsWithOneTypo(word.slice(0, length), term)) {
        length += 1;
      }
      return word.slice(0, length);
    });
  return [...new Set(corrections)];
}
