import {weakMapMemoize} from '@reduxjs/toolkit';

import type {RecordKind} from '../../api/types';
import type {Catalogue, RecordByKind} from '../catalogue';
import {INSTITUTION_TYPE_RANKS} from '../catalogueFilters';
import {markWordStart, splitWords} from './searchText';

export interface SearchEntry<Item> {
  record: Item;
  /** Normalised words, each with a marked start and a trailing space. */
  title: string;
  /** The title followed by the record's other searchable words. */
  text: string;
}

export interface SearchIndex<Item> {
  entries: SearchEntry<Item>[];
  words: string[];
  /** Each of `words` with a marked start, for a prefix test in one call. */
  vocabulary: string;
}

/** Returns the normalised words of `text`, as `SearchEntry.title` holds them. */
type Normaliser = (text: string | null) => string;

interface SearchFields {
  title: string;
  keywords: string;
  /** Orders equally good matches, lowest first. Defaults to the title's word count. */
  order?: number;
}

type FieldGetters = {
  [Kind in RecordKind]: (
    record: RecordByKind[Kind],
    normalise: Normaliser,
    getInstitutionKeywords: (institutionId: string) => string,
  ) => SearchFields;
};

// Above any word count, so that courses which may take no new students come last.
const PHASING_OUT_ORDER = 100;

const FIELD_GETTERS: FieldGetters = {
  career: ({title, field}, normalise) => ({title: normalise(title), keywords: normalise(field)}),
  course: (course, normalise, getInstitutionKeywords) => ({
    title: normalise(course.name),
    keywords:
      // Every other qualification type is part of the course's name.
      (course.qualType === 'degree' ? normalise('degree') : '') +
      normalise(course.field) +
      getInstitutionKeywords(course.institutionId),
    order: course.conditions.includes('phasing_out') ? PHASING_OUT_ORDER : undefined,
  }),
  institution: ({name, shortName, type, city, province, country}, normalise) => ({
    title: normalise(name) + normalise(shortName),
    keywords: [type === 'mbaSchool' ? 'mba' : type, city, province, country]
      .map(normalise)
      .join(''),
    order: INSTITUTION_TYPE_RANKS[type],
  }),
  bursary: ({title, funder, fields}, normalise) => ({
    title: normalise(title),
    keywords: [funder, ...fields].map(normalise).join(''),
  }),
  resource: ({title, summary}, normalise) => ({
    title: normalise(title),
    keywords: normalise(summary),
  }),
};

function countWords(normalisedText: string): number {
  let wordCount = 0;
  for (let offset = normalisedText.indexOf(' '); offset !== -1; wordCount += 1) {
    offset = normalisedText.indexOf(' ', offset + 1);
  }
  return wordCount;
}

function memoiseByText<Result>(convert: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return text => {
    let result = results.get(text);
    if (result === undefined) {
      result = convert(text);
      results.set(text, result);
    }
    return result;
  };
}

function buildSearchIndex<Kind extends RecordKind>(
  catalogue: Catalogue,
  kind: Kind,
): SearchIndex<RecordByKind[Kind]> {
  // Thousands of courses share a few names and words, so each is normalised once.
  const knownWords = new Set<string>();
  const normaliseToken = memoiseByText(token => {
    const tokenWords = splitWords(token);
    tokenWords.forEach(word => knownWords.add(word));
    return tokenWords.map(word => `${markWordStart(word)} `).join('');
  });
  const normaliseText = memoiseByText(text => text.split(' ').map(normaliseToken).join(''));
  const normaliseOnce: Normaliser = text => (text === null ? '' : normaliseText(text));

  const getInstitutionKeywords = memoiseByText(institutionId => {
    const {name, shortName, city, province} = catalogue.recordsById.institution.get(institutionId)!;
    return normaliseText([name, shortName, city, province].join(' '));
  });

  // A bucket sort: a comparison sort would take as long as the rest of the index.
  const entriesByOrder: SearchEntry<RecordByKind[Kind]>[][] = [];
  catalogue.recordsById[kind].forEach(record => {
    const {
      title,
      keywords,
      order = countWords(title),
    } = FIELD_GETTERS[kind](record, normaliseOnce, getInstitutionKeywords);
    (entriesByOrder[order] ??= []).push({record, title, text: title + keywords});
  });
  const words = [...knownWords];
  return {entries: entriesByOrder.flat(), words, vocabulary: words.map(markWordStart).join('')};
}

/** Builds the index at its first use, and keeps it for as long as `catalogue` lives. */
export const getSearchIndex: typeof buildSearchIndex = weakMapMemoize(buildSearchIndex);
