import type {RecordKind} from '../../api/types';
import type {Catalogue, RecordByKind} from '../catalogue';
import {getSearchIndex, type SearchIndex} from './searchIndex';
import {markWordStart, splitWords} from './searchText';
import {SHORT_FORMS} from './shortForms';
import {findCorrections} from './typos';

const STOP_WORDS = new Set(['and', 'at', 'course', 'courses', 'for', 'in', 'of', 'the']);
const MIN_TYPO_WORD_LENGTH = 4;

export type SearchResults = {[Kind in RecordKind]: RecordByKind[Kind][]};

/** The substrings of an entry's text, any one of which matches one word of the query. */
type Term = string[];

function splitQuery(query: string): string[] {
  const words = splitWords(query)
    .join(' ')
    // "B Com" and "B Sc" are one word each.
    .replace(/\bb (\w+)/g, (match, suffix) =>
      SHORT_FORMS.has(`b${suffix}`) ? `b${suffix}` : match,
    )
    .split(' ')
    .filter(Boolean);
  const significantWords = words.filter(word => !STOP_WORDS.has(word));
  return significantWords.length > 0 ? significantWords : words;
}

function createTerm(word: string): Term {
  const phrases = SHORT_FORMS.get(word);
  // A short form matches whole, so that "BA" does not find every "Bachelor".
  return phrases
    ? [
        `${markWordStart(word)} `,
        ...phrases.map(phrase => phrase.split(' ').map(markWordStart).join(' ')),
      ]
    : [markWordStart(word)];
}

function createTypoTerm(word: string, knownWords: string[]): Term {
  return word.length < MIN_TYPO_WORD_LENGTH
    ? []
    : findCorrections(word, knownWords).map(markWordStart);
}

function matchesTerm(text: string, term: Term): boolean {
  // This runs for every record on each keystroke, where a callback per call doubles the time.
  for (let index = 0; index < term.length; index += 1) {
    if (text.includes(term[index]!)) {
      return true;
    }
  }
  return false;
}

/** Returns the matching records, those whose title matches more of the terms first. */
function matchRecords<Item>(index: SearchIndex<Item>, terms: Term[]): Item[] {
  let entries = index.entries;
  // People type the general words first ("bachelor of ..."), so the last term excludes the most.
  for (const term of [...terms].reverse()) {
    entries = entries.filter(entry => matchesTerm(entry.text, term));
  }
  const recordsByRank = Array.from({length: terms.length + 1}, (): Item[] => []);
  entries.forEach(({record, title}) => {
    let rank = 0;
    for (let termIndex = 0; termIndex < terms.length; termIndex += 1) {
      rank += matchesTerm(title, terms[termIndex]!) ? 0 : 1;
    }
    recordsByRank[rank]!.push(record);
  });
  return ([] as Item[]).concat(...recordsByRank);
}

function searchKind<Kind extends RecordKind>(
  catalogue: Catalogue,
  kind: Kind,
  query: string,
  allowsTypos: boolean,
): RecordByKind[Kind][] {
  const words = splitQuery(query);
  if (words.length === 0) {
    return [...catalogue.recordsById[kind].values()];
  }
  const index = getSearchIndex(catalogue, kind);
  const terms = words.map(word => {
    if (SHORT_FORMS.has(word) || index.vocabulary.includes(markWordStart(word))) {
      return createTerm(word);
    }
    return allowsTypos ? createTypoTerm(word, index.words) : [];
  });
  return terms.every(term => term.length > 0) ? matchRecords(index, terms) : [];
}

/**
 * Returns the records that match every word of `query` by prefix; all of them if it is blank.
 * A word that matches no record may have one typo.
 */
export function searchRecords<Kind extends RecordKind>(
  catalogue: Catalogue,
  kind: Kind,
  query: string,
): RecordByKind[Kind][] {
  return searchKind(catalogue, kind, query, true);
}

/** Searches every kind, and allows typos only when no kind has a match. */
export function searchCatalogue(catalogue: Catalogue, query: string): SearchResults {
  const searchAllKinds = (allowsTypos: boolean): SearchResults => ({
    career: searchKind(catalogue, 'career', query, allowsTypos),
    course: searchKind(catalogue, 'course', query, allowsTypos),
    institution: searchKind(catalogue, 'institution', query, allowsTypos),
    bursary: searchKind(catalogue, 'bursary', query, allowsTypos),
    resource: searchKind(catalogue, 'resource', query, allowsTypos),
  });
  const results = searchAllKinds(false);
  return Object.values(results).some(records => records.length > 0)
    ? results
    : searchAllKinds(true);
}
