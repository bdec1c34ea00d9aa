/** Whether `word` starts with `term` once one letter of `term` is added, dropped, changed or swapped. */
export function startsWithOneTypo(word: string, term: string): boolean {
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
