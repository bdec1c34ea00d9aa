import {weakMapMemoize} from '@reduxjs/toolkit';

import type {Course, RecordKind} from '../../api/types';
import {getCourseInstitution, type Catalogue, type RecordByKind} from '../catalogue';
import {INSTITUTION_TYPE_RANKS} from '../catalogueFilters';

export interface SearchEntry<Item> {
  record: Item;
  /** Normalised words, each with a space on both sides. */
  title: string;
  /** The title followed by the record's other searchable words. */
  text: string;
}

export interface SearchIndex<Item> {
  entries: SearchEntry<Item>[];
  words: string[];
  /** Each of `words` after a space, for a prefix test in one call. */
  vocabulary: string;
}

/** Returns the normalised words of `text` with a space on both sides. */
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
    getInstitutionKeywords: (course: Course) => string,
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
      getInstitutionKeywords(course),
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

/** Returns lower-case words without accents, separated by single spaces. */
export function normaliseText(text: string): string {
  return (
    text
      .normalize('NFD')
      .toLowerCase()
      // Dots and apostrophes join their neighbours, so "B.Com" reads as "bcom".
      .replace(/[\u0300-\u036f.'’]/g, '')
      .replace(/[^a-z0-9]+/g, ' ')
      .trim()
  );
}

function buildSearchIndex<Kind extends RecordKind>(
  catalogue: Catalogue,
  kind: Kind,
): SearchIndex<RecordByKind[Kind]> {
  // Thousands of courses share a few names and institutions, so each text is normalised once.
  const normalisedTexts = new Map<string | null, string>();
  const normaliseOnce: Normaliser = text => {
    let normalisedText = normalisedTexts.get(text);
    if (normalisedText === undefined) {
      normalisedText = text === null ? '' : ` ${normaliseText(text)} `;
      normalisedTexts.set(text, normalisedText);
    }
    return normalisedText;
  };

  const keywordsByInstitutionId: Record<string, string> = {};
  function getInstitutionKeywords(course: Course): string {
    if (keywordsByInstitutionId[course.institutionId] === undefined) {
      const {name, shortName, city, province} = getCourseInstitution(catalogue, course);
      keywordsByInstitutionId[course.institutionId] = normaliseOnce(
        [name, shortName, city, province].join(' '),
      );
    }
    return keywordsByInstitutionId[course.institutionId]!;
  }

  // A bucket sort: a comparison sort would take as long as the rest of the index.
  const entriesByOrder: SearchEntry<RecordByKind[Kind]>[][] = [];
  catalogue.recordsById[kind].forEach(record => {
    const {
      title,
      keywords,
      order = title.split(' ').length,
    } = FIELD_GETTERS[kind](record, normaliseOnce, getInstitutionKeywords);
    (entriesByOrder[order] ??= []).push({record, title, text: title + keywords});
  });
  const words = [...new Set([...normalisedTexts.values()].join('').split(' '))];
  return {entries: entriesByOrder.flat(), words, vocabulary: ` ${words.join(' ')}`};
}

/** Builds the index at its first use, and keeps it for as long as `catalogue` lives. */
export const getSearchIndex: typeof buildSearchIndex = weakMapMemoize(buildSearchIndex);
